import type { BrowserPhone } from '../../browser/BrowserPhone';
import { newEmail } from '../../builders/members';
import type { Scene } from '../scene';

async function askForCode(
  phone: BrowserPhone,
  email = newEmail(),
): Promise<void> {
  await phone.type('E-mail address', email);
  await phone.tap('Send code');
}

async function enterWrongCode(phone: BrowserPhone): Promise<void> {
  const answered = phone.page.waitForResponse(/verify/);
  await phone.type('Sign-in code', '000 000');
  await answered;
  await phone.page.getByRole('alert').waitFor();
}

export const scenes: Scene[] = [
  { name: 'email', everySize: true, play: phone => phone.see('Send code') },
  {
    name: 'unreachable',
    async play(phone) {
      await phone.drop('POST /auth/code');
      await askForCode(phone, 'mara@example.com');
      await phone.see('did not answer');
    },
  },
  {
    name: 'code',
    everySize: true,
    async play(phone) {
      await askForCode(phone);
      await phone.field('Sign-in code').pressSequentially('4815');
    },
  },
  {
    name: 'wrong-code',
    async play(phone) {
      await askForCode(phone);
      await enterWrongCode(phone);
    },
  },
  {
    name: 'locked',
    async play(phone) {
      await askForCode(phone);
      for (let tries = 0; tries < 6; tries++) {
        await enterWrongCode(phone);
      }
    },
  },
  {
    name: 'first-sync-offline',
    as: 'caretaker',
    world: { connection: 'offline' },
    play: phone => phone.see('You are offline'),
  },
];
