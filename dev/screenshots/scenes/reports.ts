import { HOUR } from '@doorpost/domain';
import type { BrowserPhone } from '../../browser/BrowserPhone';
import type { BackendUrls, Member } from '../../builders/members';
import { createSmallOrganization } from '../../builders/organization';
import { addReport } from '../../builders/reports';
import { newTagUid } from '../../builders/setup';
import { signatureOf } from '../../demo/handwriting';
import type { Scene } from '../scene';

async function openList(phone: BrowserPhone): Promise<void> {
  await phone.tap('Reports');
  await phone.field(/^\d+ reports?$/).waitFor();
}

async function openReport(
  phone: BrowserPhone,
  card = /Submitted/,
): Promise<void> {
  await openList(phone);
  await phone.tap(card);
  await phone.see('Proof of presence');
}

async function openEndOfReport(phone: BrowserPhone): Promise<void> {
  await openReport(phone);
  await phone.page.getByText('Report ID').scrollIntoViewIfNeeded();
}

/** Its one report came from far away, from a fast clock, and with a tag since replaced. */
async function ownerWithDoubts(backend: BackendUrls): Promise<Member> {
  const { owner, caretaker, facility, tasks } =
    await createSmallOrganization(backend);
  await addReport(caretaker, facility, {
    tasks: [
      tasks.bulbs,
      { ...tasks.hedge, done: false, comment: 'Birds are nesting' },
    ],
    submittedAt: Date.now() + 26 * HOUR,
    fix: { ...facility, latitude: facility.latitude - 0.0216, accuracy: 30 },
    signature: { pngBase64: signatureOf('Jonas Weller') },
  });
  await owner.api.patch(`/facilities/${facility.id}`, { nfcUid: newTagUid() });
  return owner;
}

const listScenes: Scene[] = [
  {
    name: 'list',
    as: 'owner',
    everySize: true,
    play: async phone => {
      await openList(phone);
      await phone.tap('Filter by date');
      await phone.tap(/^This month/);
      await openList(phone);
    },
  },
  { name: 'list-long', as: 'longOwner', everySize: true, play: openList },
  {
    name: 'loading',
    as: 'owner',
    play: async phone => {
      await phone.stall('GET /reports');
      await phone.tap('Reports');
      await phone.field('Loading').waitFor();
    },
  },
  {
    name: 'empty',
    as: 'emptyOwner',
    everySize: true,
    play: async phone => {
      await phone.tap('Reports');
      await phone.see('No reports yet');
    },
  },
  {
    name: 'no-match',
    as: 'longOwner',
    play: async phone => {
      await openList(phone);
      await phone.tap('Filter by caretaker');
      await phone.tap(/^Olivia/);
      await phone.see('Nothing matches');
    },
  },
  {
    name: 'error',
    as: 'owner',
    play: async phone => {
      await phone.drop('GET /reports');
      await phone.tap('Reports');
      await phone.see('This could not be loaded');
    },
  },
  {
    name: 'offline',
    as: 'owner',
    play: async phone => {
      await openList(phone);
      await phone.changeWorld({ connection: 'offline' });
      await phone.see('New reports appear once');
    },
  },
];

const sheetScenes: Scene[] = [
  { name: 'sort', button: 'Sort', shows: 'Oldest first' },
  {
    name: 'date',
    button: 'Filter by date',
    shows: 'Custom range',
    everySize: true,
  },
  {
    name: 'facility',
    button: 'Filter by facility',
    shows: 'Filter by facility',
  },
].map(({ name, button, shows, everySize }) => ({
  name: `sheet-${name}`,
  as: 'owner',
  everySize,
  play: async phone => {
    await openList(phone);
    await phone.tap(button);
    await phone.see(shows);
  },
}));

const exportScenes: Scene[] = [
  {
    name: 'export',
    as: 'owner',
    play: async phone => {
      await openList(phone);
      await phone.stall('GET /reports?');
      await phone.tap('Export');
      await phone.see('Preparing the export');
    },
  },
  {
    name: 'export-failed',
    as: 'owner',
    play: async phone => {
      await openList(phone);
      await phone.drop('GET /reports?');
      await phone.tap('Export');
      await phone.see('The export did not finish');
    },
  },
];

const detailScenes: Scene[] = [
  {
    name: 'detail',
    as: 'owner',
    everySize: true,
    play: phone => openReport(phone),
  },
  { name: 'detail-end', as: 'owner', play: openEndOfReport },
  { name: 'detail-long', as: 'longOwner', play: phone => openReport(phone) },
  { name: 'detail-long-end', as: 'longOwner', play: openEndOfReport },
  {
    name: 'detail-doubts',
    as: ownerWithDoubts,
    everySize: true,
    play: phone => openReport(phone),
  },
  {
    name: 'detail-no-position',
    as: 'owner',
    play: phone => openReport(phone, /No position/),
  },
  {
    name: 'detail-error',
    as: 'owner',
    play: async phone => {
      await openList(phone);
      await phone.drop('GET /reports/');
      await phone.tap(/Submitted/);
      await phone.see('This could not be loaded');
    },
  },
  {
    name: 'delete',
    as: 'longOwner',
    play: async phone => {
      await openReport(phone);
      await phone.tap('Delete report');
      await phone.see('Delete this report?');
    },
  },
];

export const scenes = [
  ...listScenes,
  ...sheetScenes,
  ...exportScenes,
  ...detailScenes,
];
