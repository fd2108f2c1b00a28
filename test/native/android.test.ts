import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { expect, test } from 'vitest';
import { theme } from '../../src/theme';
import {
  FONT_FILES,
  inProject,
  readJson,
  readPng,
  readText,
  readXml,
} from './project';

const MAIN = 'android/app/src/main';
const RES = `${MAIN}/res`;

const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
const { application } = manifest;
const gradle = readText('android/app/build.gradle');
const activity = readText(`${MAIN}/java/app/doorpost/MainActivity.kt`);
const resourceFiles = readdirSync(inProject(RES), { recursive: true }).filter(
  path => parse(path).ext,
);

/** The resources that a file defines, written as `@type/name`. */
function resourcesIn(file) {
  const { dir, name } = parse(file);
  const [folderType] = dir.split('-');
  if (folderType !== 'values') {
    return [`@${folderType}/${name}`];
  }
  return Object.entries(readXml(`${RES}/${file}`).resources).flatMap(
    ([type, values]) => [values].flat().map(value => `@${type}/${value.name}`),
  );
}

test('the application is app.doorpost', () => {
  expect(gradle).toContain('applicationId "app.doorpost"');
});

test('the activity starts the component that the entry registers', () => {
  expect(activity).toContain(
    `getMainComponentName(): String = "${readJson('app.json').name}"`,
  );
});

test('the screens’ fragment factory is set before the activity is restored', () => {
  expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test('a tablet without NFC or location can install the app', () => {
  expect(manifest['uses-feature']).toEqual([
    { name: 'android.hardware.nfc', required: 'false' },
    { name: 'android.hardware.location', required: 'false' },
  ]);
});

test('cleartext is left to the build type', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('nothing goes into a cloud backup', () => {
  expect(application.allowBackup).toBe('false');
});

test('the screen rotates without restarting the activity', () => {
  expect(application.activity.screenOrientation).toBeUndefined();
  expect(application.activity.configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize']),
  );
});

test('every version draws edge to edge and reports the keyboard', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
  expect(application.activity.windowSoftInputMode).toBe('adjustResize');
});

test('the theme is light only', () => {
  const [appTheme] = readXml(`${RES}/values/styles.xml`).resources.style;
  expect(appTheme.parent).toBe('Theme.AppCompat.Light.NoActionBar');
});

test('the native colours are the app’s', () => {
  expect(readXml(`${RES}/values/colors.xml`).resources.color).toEqual([
    { name: 'page', '#text': theme.colors.page },
    { name: 'primary', '#text': theme.colors.primary },
  ]);
});

test('each font family is a file’s name, which is how Android finds it', () => {
  const files = Object.values(theme.type).map(
    ({ fontFamily }) => `${fontFamily}.ttf`,
  );
  expect(new Set(files)).toEqual(new Set(FONT_FILES));
});

test('a release is signed with the upload key or not at all', () => {
  const [release] = gradle.match(/release \{[^}]*\}/);
  expect(release).toContain(
    'signingConfig = signingConfigs.findByName("upload")',
  );
});

test('every resource that is referred to exists', () => {
  const xmlFiles = resourceFiles.filter(file => file.endsWith('.xml'));
  const used = [...xmlFiles, '../AndroidManifest.xml']
    .flatMap(file => readText(`${RES}/${file}`).match(/@[a-z]+\/\w+/g) ?? [])
    // These come with AppCompat.
    .filter(name => !name.includes('/abc_'));
  expect(resourceFiles.flatMap(resourcesIn)).toEqual(
    expect.arrayContaining(used),
  );
});

test.each(['ic_launcher', 'ic_launcher_round'])(
  '%s is adaptive and can be themed',
  name => {
    const icon = readXml(`${RES}/mipmap-anydpi-v26/${name}.xml`);
    expect(Object.keys(icon['adaptive-icon'])).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
  },
);

test.each(['background', 'foreground'])(
  'the icon’s %s is a vector of 108 dp',
  layer => {
    const { vector } = readXml(`${RES}/drawable/ic_launcher_${layer}.xml`);
    expect(vector).toMatchObject({ width: '108dp', height: '108dp' });
  },
);

test.each([
  ['mdpi', 48],
  ['hdpi', 72],
  ['xhdpi', 96],
  ['xxhdpi', 144],
  ['xxxhdpi', 192],
])('Android 7 gets %s icons of %i pixels', (density, pixels) => {
  const widths = ['ic_launcher', 'ic_launcher_round'].map(
    name => readPng(`${RES}/mipmap-${density}/${name}.png`).width,
  );
  expect(widths).toEqual([pixels, pixels]);
});
