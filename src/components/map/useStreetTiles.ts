import {
  SECOND,
  STREET_TILE_EXTENT,
  STREET_TILE_ZOOM,
  type StreetTile,
  type TileAddress,
} from '@doorpost/domain';
import { useEffect, useState } from 'react';
import { fetchTile } from '../../api/map';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../redux/connection/selectors';
import { keepTile, readKeptTile } from '../../storage/mapTiles';
import type { PlacedTile } from './streetView';
import { slotsInView, type Viewport } from './viewport';

/** By id. Null is a tile that cannot be had for now; one that is on its way has no entry. */
type TilesById = Record<string, StreetTile | null>;

// On a weak signal the overview stands in after this long, until the streets arrive.
const PATIENCE = SECOND;

const idOf = ({ x, y }: TileAddress) => `${x}/${y}`;

/**
 * The street tiles in view, or null while they load. A kept tile shows at once and is fetched
 * again behind it, which is how a new import reaches the phone.
 */
export function useStreetTiles(view: Viewport): PlacedTile[] | null {
  const { client, services } = useRuntime();
  const { storage, clock } = services;
  const isOnline = useAppSelector(selectIsOnline);
  const [tiles, setTiles] = useState<TilesById>({});

  const slots = slotsInView(view, STREET_TILE_ZOOM, STREET_TILE_EXTENT);
  // As text, so that a pin which moves within the same tiles fetches nothing.
  const idList = slots.map(idOf).join();

  useEffect(() => {
    let isShown = true;
    const show = (id: string, tile: StreetTile | null) =>
      setTiles(known => ({ ...known, [id]: tile ?? known[id] ?? null }));

    async function load(id: string): Promise<void> {
      const kept = await readKeptTile(storage, id);
      if (kept) {
        show(id, kept);
      }
      const fresh = await fetchTile(client, id);
      if (!isShown) {
        return;
      }
      show(id, fresh);
      if (fresh) {
        // A phone with no room left still shows the map.
        await keepTile(storage, id, fresh, clock.now()).catch(() => {});
      }
    }

    const ids = idList.split(',');
    ids.forEach(load);
    const stopWaiting = clock.after(PATIENCE, () =>
      ids.forEach(id => show(id, null)),
    );
    return () => {
      isShown = false;
      stopWaiting();
    };
  }, [idList, isOnline, client, storage, clock]);

  if (slots.some(slot => tiles[idOf(slot)] === undefined)) {
    return null;
  }
  return slots.flatMap(slot => {
    const tile = tiles[idOf(slot)];
    return tile ? { slot, tile } : [];
  });
}
