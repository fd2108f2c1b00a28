import type { BrowserPhone } from '../../browser/BrowserPhone';
import type { Scene } from '../scene';

async function openOnline(phone: BrowserPhone): Promise<void> {
  await phone.tap('Facilities');
  await phone.tap('Linden Court');
  await phone.see('© OpenStreetMap');
}

async function openOffline(phone: BrowserPhone): Promise<void> {
  await phone.tap('Facilities');
  await phone.changeWorld({ connection: 'offline' });
  await phone.tap('Linden Court');
  await phone.see('Natural Earth, GeoNames');
}

export const scenes: Scene[] = [
  { name: 'streets', as: 'caretaker', play: openOnline },
  { name: 'overview', as: 'caretaker', play: openOffline },
];
