import type { BrowserPhone } from '../browser/BrowserPhone';
import type { BackendUrls, Member } from '../builders/members';
import type { World } from '../preview/world';
import type { Cast } from './cast';

/** One picture. Each file in scenes/ exports a list of them as `scenes`. */
export interface Scene {
  name: string;
  /** Who is signed in. Nobody, unless given. */
  as?: keyof Cast | ((backend: BackendUrls) => Promise<Member>);
  /** How things stand when the app starts. */
  world?: Partial<World>;
  /** Also on a small phone, and on a tablet both ways round. */
  everySize?: boolean;
  /** Leads to the picture, and ends by waiting for what it should show. */
  play(phone: BrowserPhone, backend: BackendUrls): Promise<void>;
}
