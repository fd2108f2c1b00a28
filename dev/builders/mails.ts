import type { Mail } from '../../server/src/mail/mailer';
import { createApi } from './api';

/** What the dev mailbox holds, newest first. */
export function fetchMails(mailboxUrl: string, to = ''): Promise<Mail[]> {
  return createApi(mailboxUrl).get(`/?to=${encodeURIComponent(to)}`);
}

export function codeIn(mail: Mail): string | undefined {
  return /^\d{6}\b/.exec(mail.subject)?.[0];
}

export async function latestCode(
  mailboxUrl: string,
  email: string,
): Promise<string> {
  const mails = await fetchMails(mailboxUrl, email.trim().toLowerCase());
  const code = mails.map(codeIn).find(Boolean);
  if (!code) {
    throw new Error(`No code has been mailed to ${email}.`);
  }
  return code;
}
