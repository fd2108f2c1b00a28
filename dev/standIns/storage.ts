import type { KeyValueStorage } from '../../src/services/storage';
import type { Disk } from './disk';

const LARGEST_READABLE_BYTES = 2 * 1024 * 1024;

interface StorageCall {
  method: keyof KeyValueStorage;
  /** Empty for `getAllKeys`. */
  key: string;
}

export interface FakeStorage extends KeyValueStorage {
  /** Runs before each call takes effect, and may delay it or fail it. Replaces the last rule. */
  beforeEachCall(rule: (call: StorageCall) => Promise<void> | void): void;
  failWhen(shouldFail: (call: StorageCall) => boolean): void;
  setFull(full: boolean): void;
  /** Drops the rule, so that every call works again. */
  repair(): void;
  disk: Disk;
  /** The key of each write that succeeded, oldest first. */
  writes: string[];
}

export function createFakeStorage(disk: Disk = new Map()): FakeStorage {
  let rule: (call: StorageCall) => Promise<void> | void = () => {};

  const storage: FakeStorage = {
    async getItem(key) {
      await rule({ method: 'getItem', key });
      const value = disk.get(key) ?? null;
      // Android writes such a value without complaint.
      if (
        new TextEncoder().encode(value ?? '').length > LARGEST_READABLE_BYTES
      ) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    async setItem(key, value) {
      await rule({ method: 'setItem', key });
      disk.set(key, value);
      storage.writes.push(key);
    },
    async removeItem(key) {
      await rule({ method: 'removeItem', key });
      disk.delete(key);
    },
    async getAllKeys() {
      await rule({ method: 'getAllKeys', key: '' });
      return [...disk.keys()];
    },
    beforeEachCall(next) {
      rule = next;
    },
    failWhen: shouldFail =>
      storage.beforeEachCall(call => {
        if (shouldFail(call)) {
          throw new Error(`Storage is switched to fail on ${call.method}.`);
        }
      }),
    setFull: full =>
      storage.failWhen(({ method }) => full && method === 'setItem'),
    repair: () => storage.beforeEachCall(() => {}),
    disk,
    writes: [],
  };
  return storage;
}
