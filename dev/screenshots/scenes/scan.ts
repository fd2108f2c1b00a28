import { BLANK_TAGS } from '../../demo/places';
import type { World } from '../../preview/world';
import type { Scene } from '../scene';

const scanning = (
  name: string,
  world: Partial<World>,
  text: string,
): Scene => ({
  name,
  world,
  as: 'caretaker',
  async play(phone) {
    await phone.tap('Scan facility tag');
    await phone.see(text);
  },
});

export const scenes: Scene[] = [
  { ...scanning('waiting', {}, 'Hold your phone'), everySize: true },
  scanning('nfc-off', { nfc: 'off' }, 'NFC is switched off'),
  scanning('no-nfc', { nfc: 'unsupported' }, 'has no NFC'),
  scanning('timed-out', { nextScan: 'timedOut' }, 'No tag found'),
  scanning(
    'unknown',
    { nextScan: 'read', door: BLANK_TAGS[0] },
    'This tag is new',
  ),
];
