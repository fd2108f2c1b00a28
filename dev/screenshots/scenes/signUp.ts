import type { BrowserPhone } from '../../browser/BrowserPhone';
import { createApi } from '../../builders/api';
import { latestCode } from '../../builders/mails';
import { newEmail, type BackendUrls } from '../../builders/members';
import type { Scene } from '../scene';

async function signInAsNewcomer(
  phone: BrowserPhone,
  { mailboxUrl }: BackendUrls,
): Promise<string> {
  const email = newEmail();
  await phone.type('E-mail address', email);
  await phone.tap('Send code');
  await phone.see('Check your e-mail');
  await phone.type('Sign-in code', await latestCode(mailboxUrl, email));
  await phone.see('This address has no account');
  return email;
}

export const scenes: Scene[] = [
  {
    name: 'no-account',
    everySize: true,
    async play(phone, backend) {
      await signInAsNewcomer(phone, backend);
    },
  },
  {
    name: 'form',
    everySize: true,
    async play(phone, backend) {
      await signInAsNewcomer(phone, backend);
      await phone.tap('Create an organization');
      await phone.type('Organization’s name', 'Keystone Caretaking');
      await phone.tap('Create organization');
      await phone.see('Enter your name.');
    },
  },
  {
    name: 'code-expired',
    everySize: true,
    async play(phone, backend) {
      const email = await signInAsNewcomer(phone, backend);
      // A newer code puts the phone's out of date.
      await createApi(backend.apiUrl).post('/auth/code', { email });
      await phone.tap('Create an organization');
      await phone.type('Organization’s name', 'Keystone Caretaking');
      await phone.type('Your name', 'Nora Lindqvist');
      await phone.tap('Create organization');
      await phone.see('Your first code has expired');
    },
  },
];
