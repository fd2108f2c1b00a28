import { POSITION_WAIT, SECOND } from '@doorpost/domain';
import type { BrowserPhone } from '../../browser/BrowserPhone';
import {
  createSmallOrganization,
  type SmallOrganization,
} from '../../builders/organization';
import { addCustomer, addFacility } from '../../builders/setup';
import { BLANK_TAGS } from '../../demo/places';
import type { World } from '../../preview/world';
import type { Scene } from '../scene';

const [BLANK_TAG] = BLANK_TAGS;

async function openForm(
  phone: BrowserPhone,
  world: Partial<World> = {},
): Promise<void> {
  await phone.see('Scan facility tag');
  await phone.changeWorld({ door: BLANK_TAG, nextScan: 'read', ...world });
  await phone.tap(/^Scan facility tag/);
  await phone.tap('Register new facility');
}

async function registerOffline(phone: BrowserPhone): Promise<void> {
  await openForm(phone, { connection: 'offline' });
  await phone.type('Name', 'Maple House');
  await phone.tap('Save');
  await phone.see('Sign & submit');
  // Gets rid of the toast, which would lie over the signature pad.
  await phone.restart();
  await phone.tap(/Draft$/);
  await phone.tap(/^Trim the hedge/);
  await phone.sign();
  await phone.tap('Submit');
  await phone.see('2 unsent');
}

const formScene = (
  name: string,
  world: Partial<World>,
  text: string,
): Scene => ({
  name,
  as: 'caretaker',
  async play(phone) {
    await openForm(phone, world);
    await phone.see(text);
  },
});

/** Home, after the office has done `meanwhile` while the phone was offline. */
function refusalScene(
  name: string,
  meanwhile: (organization: SmallOrganization) => Promise<unknown>,
  button?: string,
): Scene {
  let organization: SmallOrganization;
  return {
    name,
    async as(backend) {
      organization = await createSmallOrganization(backend);
      return organization.caretaker;
    },
    async play(phone) {
      await registerOffline(phone);
      await meanwhile(organization);
      await phone.changeWorld({ connection: 'online' });
      await phone.restart();
      await phone.see('Safe on this phone');
      if (button) {
        await phone.tap(button);
      }
    },
  };
}

const takeTheTag = ({ owner, customer }: SmallOrganization): Promise<unknown> =>
  addFacility(owner, customer, { ...BLANK_TAG, name: 'Maple House Flats' });

async function deleteTheCustomer({
  owner,
  customer,
  facility,
}: SmallOrganization): Promise<void> {
  await addCustomer(owner, 'Parkview Health');
  await addCustomer(owner, 'Eastfield Logistics');
  await owner.api.delete(`/facilities/${facility.id}`);
  await owner.api.delete(`/customers/${customer.id}`);
}

const formScenes: Scene[] = [
  {
    name: 'filled',
    as: 'caretaker',
    everySize: true,
    async play(phone) {
      await openForm(phone);
      await phone.type('Name', 'Maple House');
      await phone.field('Customer').selectOption('Northgate Housing');
      await phone.field('Name').blur();
    },
  },
  formScene('searching', { position: 'noSignal' }, 'Finding your location'),
  {
    name: 'poor-fix',
    as: 'caretaker',
    async play(phone) {
      await openForm(phone, { position: 'poor' });
      await phone.see('± 140 m');
      await phone.changeWorld({ clockOffset: 5 * SECOND });
    },
  },
  {
    name: 'timed-out',
    as: 'caretaker',
    async play(phone) {
      await openForm(phone, { position: 'poor' });
      await phone.tap('Save');
      await phone.changeWorld({ clockOffset: POSITION_WAIT });
      await phone.see('Step outside and try again');
    },
  },
  {
    ...formScene('denied', { position: 'denied' }, 'not allowed'),
    everySize: true,
  },
  formScene('approximate', { position: 'approximate' }, 'only approximate'),
  formScene('off', { position: 'off' }, 'switched off'),
  formScene('mocked', { position: 'mocked' }, 'simulated'),
  formScene('offline', { connection: 'offline' }, 'Address not found'),
  { ...formScene('no-customers', {}, 'no customers yet'), as: 'emptyOwner' },
  {
    name: 'storage-full',
    as: 'longCaretaker',
    async play(phone) {
      await openForm(phone, { storage: 'full' });
      await phone.type('Name', 'Maple House');
      await phone.tap('Save');
      await phone.see('Free up some storage');
    },
  },
];

const queueScenes: Scene[] = [
  {
    name: 'queued',
    as: async backend => (await createSmallOrganization(backend)).owner,
    async play(phone) {
      await registerOffline(phone);
      await phone.restart();
      await phone.tap('Facilities');
      await phone.tap(/^Maple House/);
      await phone.see('Not sent yet');
    },
  },
  refusalScene('tag-taken', takeTheTag),
  refusalScene('tag-taken-confirm', takeTheTag, 'Send 1 report there'),
  refusalScene('refused', deleteTheCustomer),
  refusalScene('refused-correct', deleteTheCustomer, 'Correct and retry'),
];

export const scenes = [...formScenes, ...queueScenes];
