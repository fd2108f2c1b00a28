import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { sourceFeatureSchema, type SourceFeature } from './sourceFeature';

const RECORD_SEPARATOR = '\u001E';
// Room for a country's outline. A longer line is a whole collection, which would fill the memory.
const LONGEST_LINE = 64_000_000;

// The index of node positions goes to a temporary file, so that it need not fit in memory.
const OSMIUM_EXPORT = [
  'export',
  '--output-format=geojsonseq',
  '--index-type=sparse_file_array',
];

const notAFeature = (lineNumber: number) =>
  new Error(
    `Line ${lineNumber} is not a whole GeoJSON feature in longitude and latitude. ` +
      'The file is cut off, or is not a GeoJSON sequence with one feature a line.',
  );

function parseLine(line: string, lineNumber: number): SourceFeature[] {
  const json = line.replace(RECORD_SEPARATOR, '').trim();
  try {
    return json ? [sourceFeatureSchema.parse(JSON.parse(json))] : [];
  } catch {
    throw notAFeature(lineNumber);
  }
}

async function* readSequence(stream: Readable): AsyncGenerator<SourceFeature> {
  const chunks: AsyncIterable<string> = stream.setEncoding('utf8');
  let line = '';
  let lineNumber = 1;
  for await (const chunk of chunks) {
    const [restOfLine, ...nextLines] = chunk.split('\n');
    line += restOfLine;
    if (line.length > LONGEST_LINE) {
      throw notAFeature(lineNumber);
    }
    for (const nextLine of nextLines) {
      yield* parseLine(line, lineNumber);
      line = nextLine;
      lineNumber += 1;
    }
  }
  yield* parseLine(line, lineNumber);
}

async function* readPbf(file: string): AsyncGenerator<SourceFeature> {
  const osmium = spawn('osmium', [...OSMIUM_EXPORT, file]);
  try {
    await once(osmium, 'spawn');
  } catch {
    throw new Error(
      'Reading an .osm.pbf file needs osmium, which is not installed. ' +
        'Install osmium-tool, or import a GeoJSON sequence instead.',
    );
  }
  const outcome = Promise.all([once(osmium, 'close'), text(osmium.stderr)]);
  try {
    yield* readSequence(osmium.stdout);
    const [[exitCode], complaint] = await outcome;
    if (exitCode !== 0) {
      throw new Error(
        'The file is cut off, or is not an OpenStreetMap extract. ' +
          `osmium says: ${complaint.trim()}`,
      );
    }
  } finally {
    osmium.kill();
  }
}

/** Streams the features of an .osm.pbf file or a GeoJSON sequence. */
export function readExtract(file: string): AsyncGenerator<SourceFeature> {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new Error(`There is no file at ${file}.`);
  }
  if (stats.size === 0) {
    throw new Error(`${file} is empty.`);
  }
  return file.endsWith('.pbf')
    ? readPbf(file)
    : readSequence(createReadStream(file));
}
