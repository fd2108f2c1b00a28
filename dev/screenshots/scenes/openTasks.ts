import type { BrowserPhone } from '../../browser/BrowserPhone';
import { createSmallOrganization } from '../../builders/organization';
import type { Scene } from '../scene';

async function openList(phone: BrowserPhone): Promise<void> {
  await phone.tap('Open tasks');
  await phone.see('oldest first');
}

/** Starts the app again without its stored lists, as after a failed read. */
async function openUncached(
  phone: BrowserPhone,
  sync: 'stall' | 'drop',
): Promise<void> {
  await openList(phone);
  await phone[sync]('GET /sync');
  await phone.page.evaluate(() => {
    for (const key of Object.keys(sessionStorage)) {
      if (key.includes('cache/catalog')) {
        sessionStorage.removeItem(key);
      }
    }
  });
  await phone.restart();
  await phone.tap('Open tasks');
}

const uncachedScenes: Scene[] = [
  {
    name: 'loading',
    as: 'owner',
    play: async phone => {
      await openUncached(phone, 'stall');
      await phone.field('Loading').waitFor();
    },
  },
  {
    name: 'error',
    as: 'owner',
    play: async phone => {
      await openUncached(phone, 'drop');
      await phone.see('This could not be loaded');
    },
  },
];

const listScenes: Scene[] = [
  { name: 'list', as: 'owner', everySize: true, play: openList },
  { name: 'long', as: 'longOwner', play: openList },
  {
    name: 'filtered',
    as: 'owner',
    play: async phone => {
      await openList(phone);
      await phone.tap('Filter by customer');
      await phone.tap('Eastfield Logistics');
      await phone.field('Clear customer filter').waitFor();
    },
  },
  {
    name: 'cancel',
    as: 'owner',
    play: async phone => {
      await openList(phone);
      await phone.tap(/^Cancel /);
      await phone.see('Cancel this task?');
    },
  },
  {
    name: 'empty',
    as: 'emptyOwner',
    play: async phone => {
      await phone.tap('Open tasks');
      await phone.see('No open tasks');
    },
  },
  {
    name: 'offline',
    as: 'owner',
    play: async phone => {
      await openList(phone);
      await phone.changeWorld({ connection: 'offline' });
      await phone.see('cancelling has to wait');
    },
  },
  {
    name: 'unsent',
    as: async backend => (await createSmallOrganization(backend)).owner,
    play: async phone => {
      await phone.drop('POST /reports');
      await phone.scan();
      await phone.tap(/^Replace stairwell bulbs/);
      await phone.tap('Next visit');
      await phone.tap('Plan a task');
      await phone.tap(/^Trim the hedge/);
      await phone.sign();
      await phone.tap('Submit');
      await openList(phone);
    },
  },
];

export const scenes = [...listScenes, ...uncachedScenes];
