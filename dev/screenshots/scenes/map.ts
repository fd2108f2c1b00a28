import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'streets',
    as: 'caretaker',
    everySize: true,
    async play(phone) {
      await phone.tap('Facilities');
      await phone.tap('Linden Court');
      await phone.see('© OpenStreetMap');
    },
  },
  {
    name: 'overview',
    as: 'caretaker',
    async play(phone) {
      await phone.tap('Facilities');
      await phone.changeWorld({ connection: 'offline' });
      await phone.tap('Linden Court');
      await phone.see('Natural Earth, GeoNames');
    },
  },
];
