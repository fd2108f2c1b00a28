import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createSmtpMailer } from '../src/mail/mailer';
import { server } from './server';

export const MAIL_FROM = 'Doorpost <doorpost@example.com>';

export const smtp = { url: '', isDown: false };

/** Runs a mail server on loopback. What it receives lands in `server.mails`. */
export function useSmtp() {
  const mailServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) =>
      done(smtp.isDown ? new Error('Out of order') : null),
    async onData(stream, { envelope }, done) {
      const { from, subject, text } = await simpleParser(stream);
      const to = envelope.rcptTo.map(({ address }) => address).join();
      server.mails.push({ from: from.value[0].address, to, subject, text });
      done();
    },
  });

  beforeAll(async () => {
    const listener = mailServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    smtp.url = `smtp://127.0.0.1:${listener.address().port}`;
  });

  beforeEach(() => {
    smtp.isDown = false;
  });

  afterAll(() => new Promise(resolve => mailServer.close(resolve)));
}

/** For `useServer`, after `useSmtp`. */
export const withSmtpMailer = () => ({
  mailer: createSmtpMailer(smtp.url, MAIL_FROM),
});
