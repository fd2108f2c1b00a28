import { HOUR } from '@doorpost/domain';
import type { BrowserPhone } from '../../browser/BrowserPhone';
import { FACILITY_TAGS, type MountedTag } from '../../demo/places';
import { LONG_NAMES } from '../longNames';
import type { Scene } from '../scene';

async function submitReport(
  phone: BrowserPhone,
  door?: MountedTag,
  task = 'Test emergency lighting',
): Promise<void> {
  await phone.scan(door);
  await phone.tap(task);
  await phone.sign();
  await phone.tap('Submit');
  await phone.see('Report submitted');
}

async function submitOffline(
  phone: BrowserPhone,
  task?: string,
): Promise<void> {
  await phone.see('Scan facility tag');
  await phone.changeWorld({ connection: 'offline' });
  await submitReport(phone, undefined, task);
}

async function letReportFail(phone: BrowserPhone): Promise<void> {
  await phone.drop('POST /reports');
  await submitReport(phone, FACILITY_TAGS.at(-1));
  for (let attempt = 1; attempt <= 5; attempt++) {
    await phone.see('next try in');
    await phone.changeWorld({ clockOffset: attempt * HOUR });
    await phone.restart();
  }
  await phone.see('Failed');
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    as: 'caretaker',
    play: phone => phone.see('Nothing is waiting'),
  },
  {
    name: 'work',
    as: 'owner',
    everySize: true,
    async play(phone) {
      await letReportFail(phone);
      await submitReport(phone, FACILITY_TAGS[4]);
      await phone.restart();
      await phone.scan();
      await phone.tap('Back');
      await phone.see('valid until');
    },
  },
  { name: 'offline', as: 'caretaker', play: phone => submitOffline(phone) },
  {
    name: 'long-names',
    as: 'longCaretaker',
    play: phone => submitOffline(phone, LONG_NAMES.hedge),
  },
  {
    name: 'unsent-report',
    as: 'caretaker',
    async play(phone) {
      await letReportFail(phone);
      await phone.tap('Failed');
      await phone.see('Not sent yet');
    },
  },
  {
    name: 'sign-out',
    as: 'caretaker',
    async play(phone) {
      await submitOffline(phone);
      await phone.tap('Sign out');
      await phone.see('1 unsent item');
    },
  },
  {
    name: 'unreadable',
    as: 'caretaker',
    world: { storage: 'unreadable' },
    play: phone => phone.see('could not be read'),
  },
];
