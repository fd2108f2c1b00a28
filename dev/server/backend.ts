import type { Database } from '../../server/src/db/connect';
import { createSmtpMailer, type Mail } from '../../server/src/mail/mailer';
import { startServer } from '../../server/src/start';
import type { BackendUrls } from '../builders/members';
import { startMailbox } from './mailbox';
import { devStores } from './store';

interface BackendOptions {
  databaseUrl: string;
  host?: string;
  /** A free one unless given. */
  port?: number;
  /** Sends mail there, and not to the dev mailbox. */
  smtpUrl?: string;
  onMail?(mail: Mail): unknown;
  now?(): Date;
}

export interface Backend extends BackendUrls {
  db: Database;
  close(): Promise<void>;
}

/** The real server, with the dev mailbox and the fake store. */
export async function startBackend({
  databaseUrl,
  host = '127.0.0.1',
  port = 0,
  smtpUrl,
  onMail,
  now,
}: BackendOptions): Promise<Backend> {
  const mailbox = await startMailbox(onMail);
  try {
    const server = await startServer({
      databaseUrl,
      host,
      port,
      now,
      mailer: createSmtpMailer(
        smtpUrl || mailbox.smtpUrl,
        'Doorpost <doorpost@example.com>',
      ),
      stores: devStores,
      authSecret: 'a secret for development only',
      logger: { level: 'error' },
    });
    return {
      apiUrl: server.url,
      mailboxUrl: mailbox.httpUrl,
      db: server.db,
      async close() {
        await server.close();
        mailbox.close();
      },
    };
  } catch (error) {
    mailbox.close();
    throw error;
  }
}
