import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import { SettingsError } from '../../server/src/settings';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath(): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => PROGRAM_NAMES.map(name => join(folder, name)))
    .find(existsSync);
}

export async function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH || findOnPath();
  if (!executablePath) {
    throw new SettingsError(
      'Cannot find Chromium. Put it on PATH, or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({
    executablePath,
    // Plain software drawing costs less than an emulated graphics card.
    args: ['--disable-gpu'],
    // Playwright would exit on Ctrl-C before the database is dropped.
    handleSIGINT: false,
  });
}
