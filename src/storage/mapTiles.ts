import { streetTileSchema, type StreetTile } from '@doorpost/domain';
import type { KeyValueStorage } from '../services/storage';

/** A key says when its tile was seen and how long it is, so trimming reads no values and needs no index. */
interface Entry {
  key: string;
  tileId: string;
  seenAt: number;
  length: number;
}

const PREFIX = 'map-tile/';
const MOST_TILES = 1000;
// In UTF-16 units. Each takes three bytes at most, which keeps a value well under Android's 2 MB.
const LONGEST_TILE = 300_000;
const LONGEST_TOTAL = 20_000_000;

function toEntry(key: string): Entry {
  const [tileId = '', seenAt, length] = key.slice(PREFIX.length).split(' ');
  return { key, tileId, seenAt: Number(seenAt), length: Number(length) };
}

async function newestFirst(storage: KeyValueStorage): Promise<Entry[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter(key => key.startsWith(PREFIX))
    .map(toEntry)
    .sort((a, b) => b.seenAt - a.seenAt);
}

async function remove(storage: KeyValueStorage, entries: Entry[]) {
  await Promise.all(entries.map(({ key }) => storage.removeItem(key)));
}

/** Gives null for a tile that is not kept, or cannot be read. */
export async function readKeptTile(
  storage: KeyValueStorage,
  tileId: string,
): Promise<StreetTile | null> {
  try {
    const entries = await newestFirst(storage);
    const entry = entries.find(other => other.tileId === tileId);
    const json = entry && (await storage.getItem(entry.key));
    return json ? streetTileSchema.parse(JSON.parse(json)) : null;
  } catch {
    return null;
  }
}

/** Replaces the tile's earlier copy, and makes room by dropping the tiles seen longest ago. */
export async function keepTile(
  storage: KeyValueStorage,
  tileId: string,
  tile: StreetTile,
  now: number,
): Promise<void> {
  const json = JSON.stringify(tile);
  if (json.length > LONGEST_TILE) {
    return;
  }
  const key = `${PREFIX}${tileId} ${now} ${json.length}`;
  const others = (await newestFirst(storage)).filter(
    entry => entry.key !== key,
  );

  const surplus: Entry[] = [];
  let count = 1;
  let total = json.length;
  for (const entry of others) {
    const fits = count < MOST_TILES && total + entry.length <= LONGEST_TOTAL;
    if (entry.tileId === tileId || !fits) {
      surplus.push(entry);
    } else {
      count += 1;
      total += entry.length;
    }
  }
  await storage.setItem(key, json);
  await remove(storage, surplus);
}

export async function forgetTiles(storage: KeyValueStorage): Promise<void> {
  await remove(storage, await newestFirst(storage));
}
