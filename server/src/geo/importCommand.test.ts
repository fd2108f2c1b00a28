import { spawnSync } from 'node:child_process';
import { dirname, join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { aFile, asSequence } from '../../test/extracts';
import {
  aRegion,
  nowhere,
  removeRegions,
  storedHouseNumbers,
} from '../../test/geo';
import { server, useServer } from '../../test/server';

useServer();
beforeEach(removeRegions);

const COMMAND = join(import.meta.dirname, 'importCommand.ts');
const HOUSE_8 = asSequence([nowhere.house('8', [0, 0])]);
const anExtract = (text = HOUSE_8) => aFile('east field.geojsonseq', text);

const run = (args, env = {}) =>
  spawnSync(process.execPath, ['--import', 'tsx', COMMAND, ...args], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl, ...env },
    encoding: 'utf8',
  });

const aFailureSaying = text => ({
  status: 1,
  stderr: expect.stringContaining(text),
});

test('a path counts from the folder that npm was run in', () => {
  const INIT_CWD = dirname(anExtract());
  expect(
    run(['east field.geojsonseq', '--region', 'eastfield'], { INIT_CWD }),
  ).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(
      'Imported "eastfield" (addresses: 1, buildings: 0, roads: 0).',
    ),
  });
});

test('a region’s name is the same in any case', async () => {
  await aRegion([nowhere.house('1', [0, 0])], 'eastfield');
  run([anExtract(), '--region', 'Eastfield']);
  expect(await storedHouseNumbers()).toEqual(['8']);
});

test('a cut-off file fails the command, which says that nothing changed', () => {
  const file = anExtract(HOUSE_8.slice(0, -9));
  expect(run([file, '--region', 'eastfield'])).toMatchObject(
    aFailureSaying('The map data is unchanged.'),
  );
});

test('without a region the command shows its usage', () => {
  expect(run([anExtract()])).toMatchObject(
    aFailureSaying('Usage: npm run geo:import'),
  );
});

test('without a database address the command says what to set', () => {
  const outcome = run([anExtract(), '--region', 'eastfield'], {
    DATABASE_URL: '',
  });
  expect(outcome).toMatchObject(aFailureSaying('Set DATABASE_URL'));
});
