import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export const hasOsmium = spawnSync('osmium', ['--version']).status === 0;

export function aFile(name, content) {
  const folder = mkdtempSync(join(tmpdir(), 'doorpost-extract-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

/** As osmium writes it, with a record separator before each feature. */
export const asSequence = features =>
  features.map(feature => `\u001E${JSON.stringify(feature)}\n`).join('');

// In OPL, OpenStreetMap's plain-text form: three corners, and a numbered building on them.
const ONE_HOUSE = `n1 x-35 y45
n2 x-35.0001 y45
n3 x-35 y45.0001
w1 Tbuilding=yes,addr:housenumber=8 Nn1,n2,n3,n1
`;

export const pbfOfOneHouse = () =>
  execFileSync('osmium', ['cat', '--input-format=opl', '--output-format=pbf'], {
    input: ONE_HOUSE,
  });
