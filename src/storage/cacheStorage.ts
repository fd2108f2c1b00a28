import type { Storage } from 'redux-persist';
import { v4 as uuid } from 'uuid';
import type { KeyValueStorage } from '../services/storage';
import { createInTurn } from './inTurn';

// A UTF-16 unit takes three bytes of UTF-8 at most, so a part stays well under Android's 2 MB.
const PART_LENGTH = 400_000;

const endsInHalfAnEmoji = (text: string): boolean =>
  /[\uD800-\uDBFF]/.test(text.slice(-1));

function split(value: string): string[] {
  const parts: string[] = [];
  let rest = value;
  while (rest) {
    const length = endsInHalfAnEmoji(rest.slice(0, PART_LENGTH))
      ? PART_LENGTH + 1
      : PART_LENGTH;
    parts.push(rest.slice(0, length));
    rest = rest.slice(length);
  }
  return parts;
}

/**
 * Storage for redux-persist. A value is written in parts, and its key then lists them, so a kill
 * leaves the old value or the new one. Failures are let go: a cache can be fetched again.
 */
export function createCacheStorage(storage: KeyValueStorage): Storage {
  const inTurn = createInTurn();

  async function read(key: string): Promise<string | null> {
    const partKeys: string[] = JSON.parse((await storage.getItem(key)) ?? '[]');
    const parts = await Promise.all(
      partKeys.map(partKey => storage.getItem(partKey)),
    );
    return parts.length === 0 || parts.includes(null) ? null : parts.join('');
  }

  async function write(key: string, value: string): Promise<void> {
    const partKeys: string[] = [];
    for (const part of split(value)) {
      const partKey = `${key}/${uuid()}`;
      await storage.setItem(partKey, part);
      partKeys.push(partKey);
    }
    await storage.setItem(key, JSON.stringify(partKeys));
  }

  async function removeUnlistedParts(key: string): Promise<void> {
    const listed: string[] = JSON.parse((await storage.getItem(key)) ?? '[]');
    const keys = await storage.getAllKeys();
    const unlisted = keys.filter(
      other => other.startsWith(`${key}/`) && !listed.includes(other),
    );
    await Promise.all(unlisted.map(partKey => storage.removeItem(partKey)));
  }

  function replace(key: string, value: string): Promise<void> {
    // Tidying after a failure too keeps a half-written cache from taking a report's space.
    return inTurn(() =>
      write(key, value).finally(() => removeUnlistedParts(key)),
    ).catch(() => {});
  }

  return {
    getItem: key => inTurn(() => read(key)).catch(() => null),
    setItem: replace,
    removeItem: key => replace(key, ''),
  };
}
