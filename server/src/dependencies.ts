import type { StoreVerifiers } from './billing/storeVerifier';
import type { Connection } from './db/connect';
import type { Mailer } from './mail/mailer';

/** What an entry point hands to the app. */
export interface Dependencies extends Connection {
  mailer: Mailer;
  stores: StoreVerifiers;
  authSecret: string;
  now(): Date;
}
