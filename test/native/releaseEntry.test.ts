import { runInNewContext } from 'node:vm';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readJson, readText, RELEASE_SETTINGS, run } from './project';

// A process of its own, because Babel reads its configuration once.
const compileEntry = (settings, source = readText('index.js')) =>
  run(
    process.execPath,
    [
      '-p',
      "require('@babel/core').transformSync(process.env.SOURCE, { filename: 'index.js' }).code",
    ],
    { ...RELEASE_SETTINGS, ...settings, SOURCE: source },
  );

/** Runs the compiled entry, and gives the props that it hands to <App>. */
async function appPropsWith(settings) {
  const components = {};
  const modules = {
    './app.json': readJson('app.json'),
    './src/services/device': { createDeviceServices: options => options },
    'react/jsx-runtime': { jsx: (_component, props) => props },
    'react-native': {
      AppRegistry: {
        registerComponent: (name, provide) => (components[name] = provide()),
      },
    },
  };
  runInNewContext(await compileEntry(settings), {
    require: name => modules[name] ?? {},
  });
  return components.Doorpost();
}

test('the app gets its settings, and its version from package.json', async () => {
  const serverUrl = RELEASE_SETTINGS.SERVER_URL;
  expect(await appPropsWith({})).toEqual({
    services: { serverUrl, productId: 'team_monthly' },
    settings: {
      serverUrl,
      termsUrl: RELEASE_SETTINGS.TERMS_URL,
      privacyUrl: RELEASE_SETTINGS.PRIVACY_URL,
      version: readJson('package.json').version,
    },
  });
});

test('the server’s address may end in a slash', async () => {
  const { settings } = await appPropsWith({ SERVER_URL: 'https://a.test/' });
  expect(settings.serverUrl).toBe('https://a.test');
});

test('random values are set up before anything else loads', async () => {
  expect(await compileEntry({})).toMatch(
    /^require\("react-native-get-random-values"\)/,
  );
});

test('every missing setting is named at once', async () => {
  await expect(
    compileEntry({ TERMS_URL: '', SUBSCRIPTION_PRODUCT_ID: ' ' }),
  ).rejects.toThrow(
    'TERMS_URL is not set. SUBSCRIPTION_PRODUCT_ID is not set.',
  );
});

test('a server address without TLS is refused', async () => {
  await expect(compileEntry({ SERVER_URL: 'http://a.test' })).rejects.toThrow(
    'SERVER_URL must start with https://.',
  );
});

test('a server secret cannot be imported', async () => {
  const source =
    "import { AUTH_SECRET } from '@env'; console.log(AUTH_SECRET);";
  await expect(compileEntry({ AUTH_SECRET: 'secret' }, source)).rejects.toThrow(
    'not present in allowlist',
  );
});

test('.env.example lists every setting', () => {
  expect(Object.keys(parseEnv(readText('.env.example'))).sort()).toEqual(
    Object.keys(RELEASE_SETTINGS).sort(),
  );
});

test('the version is three numbers under 1000, as the version code needs', () => {
  expect(readJson('package.json').version).toMatch(/^\d{1,3}(\.\d{1,3}){2}$/);
});
