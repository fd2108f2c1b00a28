import type { Invitation, Organization } from '@doorpost/domain';
import type { Mail } from './mailer';

const paragraphs = (...texts: string[]): string => `${texts.join('\n\n')}\n`;

/** The subject holds the code, so that it can be read from the notification. */
export function codeMail(to: string, code: string, validMinutes: number): Mail {
  return {
    to,
    subject: `${code} is your Doorpost code`,
    text: paragraphs(
      `Enter this code in the Doorpost app to sign in: ${code}`,
      `It works once, within ${validMinutes} minutes. If you did not ask for it, you can ignore this e-mail.`,
    ),
  };
}

export function invitationMail(
  { email, displayName, role }: Invitation,
  { name, ownerName }: Organization,
): Mail {
  const position = role === 'admin' ? 'an administrator' : 'a caretaker';
  return {
    to: email,
    subject: `Join ${name} on Doorpost`,
    text: paragraphs(
      `Hello ${displayName},`,
      `${ownerName} has invited you to join ${name} on Doorpost as ${position}.`,
      `Install the Doorpost app and sign in with ${email}. You need no password: the app sends you a code.`,
    ),
  };
}
