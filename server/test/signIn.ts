import { randomUUID } from 'node:crypto';
import { clientFor, server } from './server';

const visitor = clientFor();

export const anAddress = () => `${randomUUID()}@example.com`;

export const mailsTo = email => server.mails.filter(mail => mail.to === email);

export const lastCodeFor = email =>
  mailsTo(email).at(-1).subject.match(/\d+/)[0];

export const askForCode = (email, client = visitor) =>
  client.post('/auth/code', { email });

export async function mailedCode(email, client = visitor) {
  await askForCode(email, client);
  return lastCodeFor(email);
}

export const otherThan = code => (code === '000000' ? '000001' : '000000');

export const verify = (email, code, client = visitor) =>
  client.post('/auth/verify', { email, code });

export const signIn = async (email, client = visitor) =>
  verify(email, await mailedCode(email, client), client);

export const register = (email, code) =>
  visitor.post('/auth/register', {
    email,
    code,
    organizationName: 'Hart’s Services',
    displayName: 'Olivia Hart',
  });

export const signUp = async email => register(email, await mailedCode(email));

export const anInvitation = (overrides = {}) => ({
  email: anAddress(),
  displayName: 'Tom Reed',
  role: 'caretaker',
  ...overrides,
});
