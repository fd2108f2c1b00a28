import { createFakeStorage } from '../../dev/standIns/storage';
import { createCacheStorage } from './cacheStorage';

// 4 MB, with each emoji starting at an odd position.
const LARGE = `x${'🏠'.repeat(1_000_000)}`;

async function aCacheHolding(value) {
  const storage = createFakeStorage();
  const cache = createCacheStorage(storage);
  await cache.setItem('catalog', value);
  return { storage, cache };
}

test('a value far over Android’s limit is read back whole', async () => {
  const { cache } = await aCacheHolding(LARGE);

  expect((await cache.getItem('catalog')) === LARGE).toBe(true);
});

test('no part ends in the middle of an emoji', async () => {
  const { storage } = await aCacheHolding(LARGE);

  expect([...storage.disk.values()].every(part => part.isWellFormed())).toBe(
    true,
  );
});

test('a new value leaves no part of the old one', async () => {
  const { storage, cache } = await aCacheHolding(LARGE);

  await cache.setItem('catalog', 'small');

  expect([...storage.disk.values()].join()).not.toContain('🏠');
});

test('a write that fails half-way leaves the disk as it was', async () => {
  const { storage, cache } = await aCacheHolding('old');
  const before = [...storage.disk];
  storage.failWhen(
    ({ method }) => method === 'setItem' && storage.disk.size > 3,
  );

  await cache.setItem('catalog', LARGE);

  expect([...storage.disk]).toEqual(before);
});
