import { SECOND } from '@doorpost/domain';
import type { Page } from 'playwright-core';
import { writeCredentials } from '../../src/storage/credentials';
import type { BackendUrls, Member } from '../builders/members';
import type { Keep } from '../command';
import { screenOf, type ScreenSize } from '../preview/devices';
import { KEYCHAIN_PREFIX } from '../preview/phone/browserDisk';
import { serveBuiltPreview } from '../preview/serve';
import { WORLD_KEY, type World } from '../preview/world';
import { startThrowawayBackend } from '../server/throwawayBackend';
import { createFakeSecrets } from '../standIns/secrets';
import { BrowserPhone } from './BrowserPhone';
import { launchChromium } from './chromium';

// Tall enough for the phone at full size, since Playwright misses its target in a scaled frame.
const DESKTOP = { width: 1440, height: 1000 };

export interface Rig {
  backend: BackendUrls;
  /** The app alone, on a new phone. With a member, it starts signed in as them. */
  openPhone(member?: Member, world?: Partial<World>): Promise<BrowserPhone>;
  /** The page that `npm run dev` prints: the app in its frame, beside the panel. */
  openPreview(): Promise<Page>;
}

async function keychainOf({ token, id }: Member): Promise<[string, string][]> {
  const disk = new Map<string, string>();
  await writeCredentials(createFakeSecrets(disk), { token, userId: id });
  return [...disk].map(([key, secret]) => [KEYCHAIN_PREFIX + key, secret]);
}

/** Chromium, the preview and a backend with the demo, all on free ports. */
export async function startRig(
  keep: Keep,
  patience = 60 * SECOND,
): Promise<Rig> {
  const browser = await keep(launchChromium());
  const backend = await keep(startThrowawayBackend({ demo: true }));
  const preview = await keep(serveBuiltPreview(backend));
  const tabs = await browser.newContext({
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE || 1),
    locale: 'en-GB',
    reducedMotion: 'reduce',
  });
  tabs.setDefaultTimeout(patience);

  async function open(
    path: string,
    viewport: ScreenSize,
    stored: [string, string][] = [],
  ): Promise<Page> {
    const page = await tabs.newPage();
    await page.setViewportSize(viewport);
    await page.addInitScript(entries => {
      if (sessionStorage.length === 0) {
        entries.forEach(([key, value]) => sessionStorage.setItem(key, value));
      }
    }, stored);
    await page.goto(preview.url + path);
    return page;
  }

  return {
    backend,
    async openPhone(member, world = {}) {
      const screen = screenOf(world.device ?? 'phone', world.landscape);
      const page = await open('/phone.html', screen, [
        [WORLD_KEY, JSON.stringify(world)],
        ...(member ? await keychainOf(member) : []),
      ]);
      return new BrowserPhone(page);
    },
    openPreview: () => open('/', DESKTOP),
  };
}
