import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/src/mail/mailer';

interface Mailbox {
  smtpUrl: string;
  /** Lists the mails as JSON, newest first. `?to=` narrows them to one address. */
  httpUrl: string;
  close(): void;
}

// Whoever reads the mailbox can sign in as anyone, so it stays on loopback.
async function listenOnFreePort(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Accepts mail for any address over SMTP, and passes none of it on. */
export async function startMailbox(
  onMail?: (mail: Mail) => unknown,
): Promise<Mailbox> {
  const mails: Mail[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(async ({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) {
            const mail = { to: address, subject, text };
            mails.unshift(mail);
            await onMail?.(mail);
          }
        })
        .then(() => done(), done);
    },
  });

  const http = createServer((request, response) => {
    const to = new URL(request.url ?? '', 'http://mailbox').searchParams.get(
      'to',
    );
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify(mails.filter(mail => !to || mail.to === to)));
  });
  // An idle connection that closes just as a busy test reuses it would fail that test.
  http.keepAliveTimeout = 0;

  return {
    smtpUrl: `smtp://${await listenOnFreePort(smtp.server)}`,
    httpUrl: `http://${await listenOnFreePort(http)}`,
    close() {
      smtp.close();
      http.close();
    },
  };
}
