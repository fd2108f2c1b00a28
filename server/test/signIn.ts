import { randomUUID } from 'node:crypto';
import { clientFor, server } from './server';

export const visitor = clientFor();

export const anAddress = () => `${randomUUID()}@example.com`;

export const mailsTo = email => server.mails.filter(mail => mail.to === email);

export const codeIn = mail => mail.subject.match(/\d+/)[0];

export const askForCode = email => visitor.post('/auth/code', { email });

export async function mailedCode(email) {
  await askForCode(email);
  return codeIn(mailsTo(email).at(-1));
}

export const otherThan = code => (code === '000000' ? '000001' : '000000');

export const verify = (email, code) =>
  visitor.post('/auth/verify', { email, code });

export const signIn = async email => verify(email, await mailedCode(email));

export const aSignUp = (email, code) => ({
  email,
  code,
  organizationName: 'Hart & Sons',
  displayName: 'Olivia Hart',
});

export const register = (email, code) =>
  visitor.post('/auth/register', aSignUp(email, code));
