import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  inProject,
  readJson,
  readText,
  RELEASE_SETTINGS,
  ROOT,
  run,
  runReactNative,
} from './project';

const AUTH_SECRET = 'only-the-server-may-know-this';
const HERMESC = inProject(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const folder = mkdtempSync(join(tmpdir(), 'doorpost-bundles-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function bundle(entry, platform, settings = {}) {
  const path = join(mkdtempSync(join(folder, platform)), 'main.js');
  await runReactNative(
    [
      'bundle',
      `--entry-file=${entry}`,
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${path}`,
      `--sourcemap-output=${path}.map`,
    ],
    { ...RELEASE_SETTINGS, AUTH_SECRET, ...settings },
  );
  const { sources } = readJson(`${path}.map`);
  return {
    path,
    holds: text => readText(path).includes(text),
    modules: sources.map(source => relative(ROOT, inProject(source))),
  };
}

describe.each(['android', 'ios'])('the release bundle for %s', platform => {
  let release;
  beforeAll(async () => {
    release = await bundle('index.js', platform);
  });

  test('compiles to Hermes bytecode', async () => {
    const bytecode = `${release.path}.hbc`;
    await run(HERMESC, [
      '-emit-binary',
      '-O',
      '-w',
      `-out=${bytecode}`,
      release.path,
    ]);
    expect(statSync(bytecode).size).toBeGreaterThan(0);
  });

  test('holds the app with the real tag reader and store', () => {
    expect(release.modules).toEqual(
      expect.arrayContaining([
        'src/App.tsx',
        'src/services/device/tags.ts',
        'src/services/device/billing.ts',
      ]),
    );
  });

  test('holds nothing of development, the server or the browser', () => {
    const unwanted =
      /^(dev|test|bench|server)\/|node_modules\/(react-native-web|react-dom)\//;
    expect(release.modules.filter(name => unwanted.test(name))).toEqual([]);
  });

  test('holds the server’s address', () => {
    expect(release.holds(RELEASE_SETTINGS.SERVER_URL)).toBe(true);
  });

  test('holds no secret from the environment', () => {
    expect(release.holds(AUTH_SECRET)).toBe(false);
  });
});

test('a release without the server’s address fails to build, whatever Metro has cached', async () => {
  await expect(bundle('index.js', 'ios', { SERVER_URL: '' })).rejects.toThrow(
    'SERVER_URL is not set.',
  );
});

// In release mode too, so that Metro reuses its work from above.
test('the entry of debug builds bundles, with the fake store', async () => {
  const { modules } = await bundle('dev/phone/index.tsx', 'ios');
  expect(modules).toContain('dev/standIns/billing.ts');
});
