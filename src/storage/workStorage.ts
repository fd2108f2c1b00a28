import type { KeyValueStorage } from '../services/storage';
import type { Draft } from '../types/draft';
import type { QueueItem } from '../types/queue';
import { createInTurn } from './inTurn';

const FORMAT_VERSION = 1;

interface Owned {
  userId: string;
  id: string;
}

export interface StoredWork {
  drafts: Draft[];
  items: QueueItem[];
  /** False when something could not be read. It is left as it is. */
  complete: boolean;
}

/** Drafts and queued items, which exist nowhere else. Each has a key of its own. */
export interface WorkStorage {
  load(userId: string): Promise<StoredWork>;
  saveDraft(draft: Draft): Promise<void>;
  removeDraft(draft: Owned): Promise<void>;
  saveItem(item: QueueItem): Promise<void>;
  removeItem(item: Owned): Promise<void>;
}

const draftKey = ({ userId, id }: Owned): string => `draft/${userId}/${id}`;
const itemKey = ({ userId, id }: Owned): string => `queue/${userId}/${id}`;

function idsUnder(prefix: string, keys: string[]): string[] {
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

export function createWorkStorage(storage: KeyValueStorage): WorkStorage {
  const inTurn = createInTurn();

  function write(key: string, record: Owned): Promise<void> {
    return inTurn(() =>
      storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, record })),
    );
  }

  async function read<Stored>(key: string): Promise<Stored | null> {
    try {
      const { version, record } = JSON.parse(
        (await storage.getItem(key)) ?? '',
      );
      return version === FORMAT_VERSION ? record : null;
    } catch {
      return null;
    }
  }

  async function load(userId: string): Promise<StoredWork> {
    const keys = await storage.getAllKeys().catch(() => null);
    if (!keys) {
      return { drafts: [], items: [], complete: false };
    }
    const itemIds = idsUnder(itemKey({ userId, id: '' }), keys);
    // A kill just after Submit leaves the draft beside its signed report.
    const draftIds = idsUnder(draftKey({ userId, id: '' }), keys).filter(
      id => !itemIds.includes(id),
    );
    const items = await Promise.all(
      itemIds.map(id => read<QueueItem>(itemKey({ userId, id }))),
    );
    const drafts = await Promise.all(
      draftIds.map(id => read<Draft>(draftKey({ userId, id }))),
    );
    return {
      drafts: drafts.filter(draft => draft !== null),
      items: items.filter(item => item !== null),
      complete: !drafts.includes(null) && !items.includes(null),
    };
  }

  return {
    load: userId => inTurn(() => load(userId)),
    saveDraft: draft => write(draftKey(draft), draft),
    removeDraft: draft => inTurn(() => storage.removeItem(draftKey(draft))),
    saveItem: item => write(itemKey(item), item),
    removeItem: item =>
      inTurn(async () => {
        // A draft that outlived its report could be signed again under the same id, and the
        // server would take the second report for a replay.
        await storage.removeItem(draftKey(item));
        await storage.removeItem(itemKey(item));
      }),
  };
}
