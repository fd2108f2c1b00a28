import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  aFile,
  asSequence,
  hasOsmium,
  pbfOfOneHouse,
} from '../../../test/extracts';
import { nowhere } from '../../../test/geo';
import { classify } from './classify';
import { readExtract } from './readExtract';

const HOUSES = [nowhere.house('8', [0, 0]), nowhere.house('9', [20, 0])];

const read = async file => Readable.from(readExtract(file)).toArray();
const readText = text => read(aFile('region.geojsonseq', text));

afterEach(() => vi.unstubAllEnvs());

describe('a GeoJSON sequence', () => {
  test('is read with record separators', async () => {
    expect(await readText(asSequence(HOUSES))).toEqual(HOUSES);
  });

  test('is read as a Windows editor saves it', async () => {
    const lines = HOUSES.map(house => JSON.stringify(house));
    expect(await readText(`\uFEFF${lines.join('\r\n\r\n')}`)).toEqual(HOUSES);
  });

  test('keeps a line whole that is longer than one read of the file', async () => {
    const wordy = nowhere.house('8', [0, 0], { note: '東'.repeat(100_000) });
    expect(await readText(asSequence([wordy]))).toEqual([wordy]);
  });

  test('that is cut off names the line', async () => {
    await expect(readText(asSequence(HOUSES).slice(0, -20))).rejects.toThrow(
      /^Line 2 .* cut off/,
    );
  });

  test('is refused in metres of a national grid', async () => {
    const projected = {
      ...HOUSES[0],
      geometry: { type: 'Point', coordinates: [530_000, 180_000] },
    };
    await expect(readText(asSequence([projected]))).rejects.toThrow(
      'in longitude and latitude',
    );
  });
});

test.each([
  ['a web page', '<!doctype html>\n<h1>Not found</h1>'],
  [
    'a FeatureCollection',
    JSON.stringify({ type: 'FeatureCollection', features: HOUSES }),
  ],
])('%s is refused', async (_what, text) => {
  await expect(readText(text)).rejects.toThrow(
    'not a GeoJSON sequence with one feature a line',
  );
});

test('an empty file is refused', async () => {
  await expect(readText('')).rejects.toThrow('region.geojsonseq is empty.');
});

test('a missing file is named', async () => {
  await expect(read('missing.osm.pbf')).rejects.toThrow(
    'There is no file at missing.osm.pbf.',
  );
});

test('an .osm.pbf file asks for osmium where that is not installed', async () => {
  const file = aFile('region.osm.pbf', 'never read');
  vi.stubEnv('PATH', dirname(file));
  await expect(read(file)).rejects.toThrow('Install osmium-tool');
});

describe.runIf(hasOsmium)('with osmium, an .osm.pbf file', () => {
  test('gives each building and address once', async () => {
    const features = await read(aFile('region.osm.pbf', pbfOfOneHouse()));
    expect(features.flatMap(classify)).toMatchObject([
      { kind: 'building' },
      { kind: 'house', name: '8' },
    ]);
  });

  test('that is cut off is refused', async () => {
    const file = aFile('region.osm.pbf', pbfOfOneHouse().subarray(0, -10));
    await expect(read(file)).rejects.toThrow(/cut off.*osmium says: \w+/);
  });
});
