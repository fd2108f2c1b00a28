import { SECOND } from '@doorpost/domain';
import { createTransport } from 'nodemailer';
import { Refusal } from '../http/refusal';

// Someone is waiting at the sign-in screen, and nodemailer's own limits are minutes long.
const SMTP_TIMEOUT = 10 * SECOND;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}

/** Sends a mail that the request cannot succeed without. */
export async function deliver(mailer: Mailer, mail: Mail): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (cause) {
    throw new Refusal(
      503,
      {
        code: 'mail_failed',
        message:
          'The e-mail could not be sent. Check the address and try again.',
      },
      { cause },
    );
  }
}
