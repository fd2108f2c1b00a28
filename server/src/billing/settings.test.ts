import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { apiKey, apple } from '../../test/mockAppStore';
import { verifiersFromSettings } from './settings';

// These verifiers point at the real stores, so no test may call one.

const folder = mkdtempSync(join(tmpdir(), 'doorpost-'));
afterAll(() => rmSync(folder, { recursive: true }));

function aFile(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const root = aFile('root.cer', apple.rootCertificate);
const APPLE = {
  APPLE_PRODUCT_ID: 'app.doorpost.team',
  APPLE_BUNDLE_ID: 'app.doorpost',
  APPLE_APP_ID: '1234',
  APPLE_ISSUER_ID: 'issuer-id',
  APPLE_KEY_ID: 'key-id',
  APPLE_KEY_FILE: aFile('key.p8', apiKey),
  APPLE_ROOT_CERTIFICATE_FILES: `${root}, ${root}`,
};
const GOOGLE = {
  GOOGLE_PLAY_PRODUCT_ID: 'app.doorpost.team',
  GOOGLE_PLAY_PACKAGE_NAME: 'app.doorpost',
  GOOGLE_PLAY_KEY_FILE: aFile(
    'key.json',
    JSON.stringify({ client_email: 'play@example.com', private_key: apiKey }),
  ),
};

const storesWith = env =>
  Object.entries(verifiersFromSettings(env))
    .filter(([, verifier]) => verifier)
    .map(([platform]) => platform);

test('without settings there is no store', () => {
  expect(storesWith({})).toEqual([]);
});

test('settings left empty count as not given', () => {
  expect(storesWith({ APPLE_KEY_ID: '', GOOGLE_PLAY_KEY_FILE: '' })).toEqual(
    [],
  );
});

test.each([
  ['ios', APPLE],
  ['android', GOOGLE],
])('the %s store can be set up alone', (platform, env) => {
  expect(storesWith(env)).toEqual([platform]);
});

test.each(Object.keys({ ...APPLE, ...GOOGLE }))(
  'a store that lacks only %s is an error',
  name => {
    const env = { ...APPLE, ...GOOGLE, [name]: undefined };
    expect(() => verifiersFromSettings(env)).toThrow(`${name} is missing.`);
  },
);

test.each([
  'APPLE_KEY_FILE',
  'APPLE_ROOT_CERTIFICATE_FILES',
  'GOOGLE_PLAY_KEY_FILE',
])('the wrong kind of file in %s is an error', name => {
  const env = { ...APPLE, ...GOOGLE, [name]: aFile('notes.txt', 'Hello') };
  expect(() => verifiersFromSettings(env)).toThrow(`${name} must name`);
});

test('a bundle id in place of Apple’s app id is an error', () => {
  const env = { ...APPLE, APPLE_APP_ID: 'app.doorpost' };
  expect(() => verifiersFromSettings(env)).toThrow(
    'APPLE_APP_ID must be a number.',
  );
});
