import { expect, test } from 'vitest';
import { theme } from '../../src/theme';
import {
  FONT_FILES,
  readJson,
  readPlist,
  readPng,
  readText,
  readXml,
} from './project';

const APP = 'ios/Doorpost';
const info = readPlist(`${APP}/Info.plist`);
const privacy = readPlist(`${APP}/PrivacyInfo.xcprivacy`);
const launchView = readXml(`${APP}/LaunchScreen.storyboard`).document.scenes
  .scene.objects.viewController.view;

function imagesOf(set) {
  const folder = `${APP}/Images.xcassets/${set}`;
  return readJson(`${folder}/Contents.json`).images.map(({ filename }) =>
    readPng(`${folder}/${filename}`),
  );
}

test('the NFC entitlement is TAG alone, as the App Store demands', () => {
  expect(readPlist(`${APP}/Doorpost.entitlements`)).toEqual({
    'com.apple.developer.nfc.readersession.formats': ['TAG'],
  });
});

test('ISO 7816 tags are selected by their NDEF applications', () => {
  expect(
    info['com.apple.developer.nfc.readersession.iso7816.select-identifiers'],
  ).toEqual(['D2760000850100', 'D2760000850101']);
});

test.each(['NFCReaderUsageDescription', 'NSLocationWhenInUseUsageDescription'])(
  '%s gives a reason',
  key => {
    expect(info[key]).toMatch(/^Doorpost .*facility.*\.$/);
  },
);

test('an iPad, which has no NFC, can install the app', () => {
  expect(info.UIRequiredDeviceCapabilities).toEqual(['arm64']);
});

test('a phone can be turned on its side', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

test('an iPad can be held any way round', () => {
  expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test('the app is light only', () => {
  expect(info.UIUserInterfaceStyle).toBe('Light');
});

test('every font is registered', () => {
  expect(info.UIAppFonts).toEqual(FONT_FILES);
});

test('transport security has no exception', () => {
  expect(info).not.toHaveProperty('NSAppTransportSecurity');
});

test('the app has one scene', () => {
  expect(info.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
      ],
    },
  });
});

test('the scene starts the component that the entry registers', () => {
  expect(readText(`${APP}/SceneDelegate.swift`)).toContain(
    `withModuleName: "${readJson('app.json').name}"`,
  );
});

test('the privacy manifest lists what the server keeps', () => {
  const types = privacy.NSPrivacyCollectedDataTypes.map(entry =>
    entry.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''),
  );
  expect(types).toEqual([
    'Name',
    'EmailAddress',
    'UserID',
    'PreciseLocation',
    'OtherUserContent',
    'PurchaseHistory',
  ]);
});

test('the privacy manifest rules out tracking', () => {
  expect(privacy.NSPrivacyTracking).toBe(false);
});

test('the icon is 1024 pixels square, with no alpha channel', () => {
  const [{ width, height, alpha }] = imagesOf('AppIcon.appiconset');
  expect([width, height, alpha]).toEqual([1024, 1024, false]);
});

test('the launch screen has its icon at both scales', () => {
  const images = imagesOf(`${launchView.subviews.imageView.image}.imageset`);
  expect(images.map(({ width }) => width)).toEqual([192, 288]);
});

test('the launch screen has the page’s colour', () => {
  const { red, green, blue } = launchView.color;
  const bytes = [red, green, blue].map(part => Math.round(part * 255));
  expect(`#${Buffer.from(bytes).toString('hex').toUpperCase()}`).toBe(
    theme.colors.page,
  );
});
