// Draws the app icon into both native projects.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';
import { launchChromium } from '../browser/chromium';
import {
  androidBackground,
  androidForeground,
  iconSvg,
  type Shape,
} from './artwork';

interface Bitmap {
  path: string;
  shape: Shape;
  pixels: number;
}

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Doorpost/Images.xcassets';

// For Android 7, which has no adaptive icons.
const LAUNCHER_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const BITMAPS: Bitmap[] = [
  ...Object.entries(LAUNCHER_PIXELS).flatMap(([density, pixels]): Bitmap[] => {
    const name = `${ANDROID}/mipmap-${density}/ic_launcher`;
    return [
      { path: `${name}.png`, shape: 'rounded', pixels },
      { path: `${name}_round.png`, shape: 'circle', pixels },
    ];
  }),
  {
    path: `${ANDROID}/drawable-xxxhdpi/launch_icon.png`,
    shape: 'rounded',
    pixels: 384,
  },
  // Xcode makes every other size from this one.
  { path: `${IOS}/AppIcon.appiconset/icon.png`, shape: 'square', pixels: 1024 },
  {
    path: `${IOS}/LaunchIcon.imageset/icon@2x.png`,
    shape: 'rounded',
    pixels: 192,
  },
  {
    path: `${IOS}/LaunchIcon.imageset/icon@3x.png`,
    shape: 'rounded',
    pixels: 288,
  },
];

const RGB = 2;
const RGBA = 6;

async function draw(page: Page, { shape, pixels }: Bitmap): Promise<Buffer> {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(iconSvg(shape));
  const image = PNG.sync.read(await page.screenshot({ omitBackground: true }));
  // The App Store refuses an icon that has an alpha channel.
  return PNG.sync.write(image, { colorType: shape === 'square' ? RGB : RGBA });
}

function save(path: string, content: string | Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

async function main(): Promise<void> {
  save(`${ANDROID}/drawable/ic_launcher_background.xml`, androidBackground);
  save(`${ANDROID}/drawable/ic_launcher_foreground.xml`, androidForeground);
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const bitmap of BITMAPS) {
      save(bitmap.path, await draw(page, bitmap));
    }
  } finally {
    await browser.close();
  }
}

void main();
