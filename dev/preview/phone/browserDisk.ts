import type { Disk } from '../../standIns/disk';

export const KEYCHAIN_PREFIX = 'keychain/';
export const STORAGE_PREFIX = 'storage/';

export function browserDisk(prefix: string): Disk {
  return {
    get: key => sessionStorage.getItem(prefix + key),
    set: (key, value) => sessionStorage.setItem(prefix + key, value),
    delete: key => sessionStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(sessionStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
