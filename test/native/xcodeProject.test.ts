import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { describe, expect, test } from 'vitest';
import xcode from 'xcode';
import { FONT_FILES, inProject, readJson, readText, run } from './project';

const project = xcode
  .project(inProject('ios/Doorpost.xcodeproj/project.pbxproj'))
  .parseSync();
const { objects } = project.hash.project;
const { uuid: targetId, firstTarget: target } = project.getFirstTarget();

const unquote = (value = '') => value.replaceAll('"', '');

/** Each file under a group, as `[id, path]`. */
function filesUnder(id, parentFolder) {
  const item = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  const path = inProject(parentFolder, unquote(item.path));
  return (
    item.children?.flatMap(child => filesUnder(child.value, path)) ?? [
      [id, path],
    ]
  );
}

const paths = new Map(
  filesUnder(project.getFirstProject().firstProject.mainGroup, 'ios'),
);

const filesOf = phase =>
  phase.files.map(({ value }) =>
    paths.get(objects.PBXBuildFile[value].fileRef),
  );
const sources = filesOf(project.pbxSourcesBuildPhaseObj(targetId));
const resources = filesOf(project.pbxResourcesBuildPhaseObj(targetId));
const names = files => files.map(path => basename(path));

const settingsFor = configuration =>
  objects.XCConfigurationList[target.buildConfigurationList].buildConfigurations
    .map(({ value }) => objects.XCBuildConfiguration[value])
    .find(({ name }) => name === configuration).buildSettings;

test('every file that is built exists', () => {
  expect([...sources, ...resources].filter(path => !existsSync(path))).toEqual(
    [],
  );
});

test('both delegates are compiled', () => {
  expect(names(sources)).toEqual(['AppDelegate.swift', 'SceneDelegate.swift']);
});

test('the fonts and the privacy manifest are copied into the app', () => {
  expect(names(resources)).toEqual(
    expect.arrayContaining([...FONT_FILES, 'PrivacyInfo.xcprivacy']),
  );
});

test.each(['Debug', 'Release'])(
  '%s builds app.doorpost for iPhone and iPad, with its entitlements',
  configuration => {
    const settings = settingsFor(configuration);
    expect(unquote(settings.PRODUCT_BUNDLE_IDENTIFIER)).toBe('app.doorpost');
    expect(settings).toMatchObject({
      TARGETED_DEVICE_FAMILY: '"1,2"',
      CODE_SIGN_ENTITLEMENTS: 'Doorpost/Doorpost.entitlements',
    });
  },
);

test('only a debug build bundles the development entry', () => {
  expect(settingsFor('Debug').ENTRY_FILE).toBe('dev/phone/index.tsx');
  expect(settingsFor('Release').ENTRY_FILE).toBeUndefined();
});

test('the scheme names no target but the app', () => {
  const scheme = readText(
    'ios/Doorpost.xcodeproj/xcshareddata/xcschemes/Doorpost.xcscheme',
  );
  expect(new Set(scheme.match(/\b[0-9A-F]{24}\b/g))).toEqual(
    new Set([targetId]),
  );
});

describe('completing Info.plist', () => {
  const { version } = readJson('package.json');

  /** Runs the script with a `plutil` that only prints the key and the value. */
  async function changesIn(configuration) {
    const output = await run(
      'sh',
      ['-c', 'plutil() { echo "$2=$4"; }; . ios/complete-info-plist.sh'],
      {
        CONFIGURATION: configuration,
        INFOPLIST_PATH: 'Doorpost.app/Info.plist',
        NODE_BINARY: process.execPath,
        SRCROOT: inProject('ios'),
        TARGET_BUILD_DIR: 'build',
      },
    );
    return output.trim().split('\n');
  }

  test('is a build phase that waits for the built Info.plist', () => {
    const phase = Object.values(objects.PBXShellScriptBuildPhase).find(
      ({ shellScript }) => shellScript?.includes('complete-info-plist.sh'),
    );
    expect(phase.inputPaths).toEqual([
      '"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"',
    ]);
  });

  test('gives a release the version in package.json, and nothing else', async () => {
    expect(await changesIn('Release')).toEqual([
      `CFBundleShortVersionString=${version}`,
      `CFBundleVersion=${version}`,
    ]);
  });

  test('lets a debug build use cleartext on the local network', async () => {
    expect(await changesIn('Debug')).toContain(
      'NSAppTransportSecurity={"NSAllowsLocalNetworking":true}',
    );
  });
});
