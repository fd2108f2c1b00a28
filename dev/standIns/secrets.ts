import type { SecretStore } from '../../src/services/secrets';
import type { Disk } from './disk';

const KEY = 'secret';

export interface FakeSecrets extends SecretStore {
  setFailing(failing: boolean): void;
}

export function createFakeSecrets(disk: Disk = new Map()): FakeSecrets {
  let failing = false;

  async function unlock(): Promise<Disk> {
    if (failing) {
      throw new Error('The keychain is switched to failing.');
    }
    return disk;
  }

  return {
    read: async () => (await unlock()).get(KEY) ?? null,
    async write(secret) {
      (await unlock()).set(KEY, secret);
    },
    async clear() {
      (await unlock()).delete(KEY);
    },
    setFailing(next) {
      failing = next;
    },
  };
}
