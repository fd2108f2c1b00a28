import type { BrowserPhone } from '../../browser/BrowserPhone';
import { createSmallOrganization } from '../../builders/organization';
import { BLANK_TAGS, LINDEN_COURT } from '../../demo/places';
import type { Scene } from '../scene';

async function openDetail(phone: BrowserPhone): Promise<void> {
  await phone.tap('Facilities');
  await phone.tap(/^Linden Court/);
  await phone.see('Planned tasks');
}

async function scrollTo(phone: BrowserPhone, text: string): Promise<void> {
  await phone.page
    .getByText(text)
    .evaluate(element => element.scrollIntoView());
}

/** Starts the app again as if its stored list had been unreadable. */
async function openListUncached(
  phone: BrowserPhone,
  sync: 'stall' | 'drop',
): Promise<void> {
  await phone.tap('Facilities');
  await phone.see('12 facilities');
  await phone[sync]('GET /sync');
  await phone.page.evaluate(() =>
    Object.keys(sessionStorage)
      .filter(key => key.includes('cache/catalog'))
      .forEach(key => sessionStorage.removeItem(key)),
  );
  await phone.restart();
  await phone.tap('Facilities');
}

const listScenes: Scene[] = [
  {
    name: 'list',
    as: 'owner',
    everySize: true,
    async play(phone) {
      await phone.tap('Facilities');
      await phone.see('12 facilities');
    },
  },
  {
    name: 'list-long',
    as: 'longOwner',
    everySize: true,
    async play(phone) {
      await phone.tap('Facilities');
      await phone.see('1 facility');
    },
  },
  {
    name: 'list-offline-search',
    as: 'caretaker',
    async play(phone) {
      await phone.tap('Facilities');
      await phone.changeWorld({ connection: 'offline' });
      await phone.type('Search facilities', 'parkview');
      await phone.see('2 of 12 facilities');
    },
  },
  {
    name: 'list-no-match',
    as: 'caretaker',
    async play(phone) {
      await phone.tap('Facilities');
      await phone.type('Search facilities', 'lighthouse');
      await phone.see('Nothing matches');
    },
  },
  {
    name: 'list-empty',
    as: 'emptyOwner',
    everySize: true,
    async play(phone) {
      await phone.tap('Facilities');
      await phone.see('No facilities yet');
    },
  },
  {
    name: 'list-loading',
    as: 'caretaker',
    play: phone => openListUncached(phone, 'stall'),
  },
  {
    name: 'list-error',
    as: 'caretaker',
    play: phone => openListUncached(phone, 'drop'),
  },
];

const detailScenes: Scene[] = [
  {
    name: 'detail',
    as: 'owner',
    everySize: true,
    async play(phone) {
      await openDetail(phone);
      await phone.see('Last reports');
    },
  },
  { name: 'detail-long', as: 'longOwner', play: openDetail },
  {
    name: 'detail-reports',
    as: 'owner',
    async play(phone) {
      await openDetail(phone);
      await phone.tap(/\d\d:\d\d · /);
      await scrollTo(phone, 'Planned tasks');
    },
  },
  {
    name: 'detail-empty',
    as: async backend => (await createSmallOrganization(backend)).caretaker,
    async play(phone) {
      await openDetail(phone);
      await phone.see('No reports yet');
    },
  },
  {
    name: 'detail-loading',
    as: 'caretaker',
    async play(phone) {
      await phone.stall('GET /facilities');
      await openDetail(phone);
    },
  },
  {
    name: 'detail-error',
    as: 'caretaker',
    async play(phone) {
      await phone.drop('GET /facilities');
      await openDetail(phone);
      await scrollTo(phone, 'did not answer');
    },
  },
  {
    name: 'detail-offline',
    as: 'caretaker',
    async play(phone) {
      await phone.see('Scan facility tag');
      await phone.changeWorld({ connection: 'offline' });
      await openDetail(phone);
      await scrollTo(phone, 'Earlier reports appear');
    },
  },
  {
    name: 'delete',
    as: 'owner',
    async play(phone) {
      await openDetail(phone);
      await phone.tap('Delete facility');
      await phone.see('Its reports stay');
    },
  },
  {
    name: 'edit',
    as: 'owner',
    everySize: true,
    async play(phone) {
      await openDetail(phone);
      await phone.tap('Edit');
      await phone.see('Saved location');
    },
  },
  {
    name: 'edit-long',
    as: 'longOwner',
    async play(phone) {
      await openDetail(phone);
      await phone.tap('Edit');
      await phone.see('Saved location');
    },
  },
  {
    name: 'edit-moved',
    as: 'owner',
    world: { door: BLANK_TAGS[0] },
    async play(phone) {
      await openDetail(phone);
      await phone.tap('Edit');
      await phone.tap('Use where I am standing');
      await phone.see('Found here');
    },
  },
  {
    name: 'replace-tag',
    as: 'owner',
    everySize: true,
    world: { door: BLANK_TAGS[0], nextScan: 'read' },
    async play(phone) {
      await openDetail(phone);
      await phone.tap('Replace tag');
      await phone.see('Use the new tag');
    },
  },
  {
    name: 'tag-in-use',
    as: 'owner',
    async play(phone) {
      await phone.tap('Facilities');
      await phone.holdTag(LINDEN_COURT);
      await phone.tap('New facility');
      await phone.see('This tag is in use');
    },
  },
];

export const scenes = [...listScenes, ...detailScenes];
