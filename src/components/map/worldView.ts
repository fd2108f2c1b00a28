import type { Coordinates } from '@doorpost/domain';
// Metro defers a named import until its first use, so only a map without streets loads this.
import {
  countries,
  extent,
  provinces,
  tiles,
  zoom,
} from '../../assets/map/overview.json';
import {
  choicesAround,
  textWidth,
  type Label,
  type LabelChoices,
} from './labelLayout';
import {
  isInView,
  pathOnScreen,
  placeOnScreen,
  slotsInView,
  type Size,
  type TileSlot,
  type Viewport,
} from './viewport';

interface WorldTile {
  slot: TileSlot;
  land: string;
  borders: string;
}

const CLOSER_WORLD_SIZES = [8192, 4096, 2048];
const FARTHEST_WORLD_SIZE = 1024;
const LEAST_OUTLINE_POINTS = 120;
const NAME_REACH = 28;

export function worldTiles(view: Viewport): WorldTile[] {
  return slotsInView(view, zoom, extent).flatMap(slot => {
    const tile = tiles[slot.y]?.[slot.x];
    return tile ? { slot, ...tile } : [];
  });
}

function showsOutlines(view: Viewport): boolean {
  // A coast that only touches the corners leaves the map looking empty.
  const core = { ...view, width: view.width * 0.8, height: view.height * 0.8 };
  const points = worldTiles(core)
    .flatMap(({ slot, land, borders }) => pathOnScreen(slot, land + borders))
    .flat()
    .filter(point => isInView(core, point));
  return points.length >= LEAST_OUTLINE_POINTS;
}

/** Steps back until there is enough coast or border in view to tell where the pin is. */
export function worldViewport(center: Coordinates, size: Size): Viewport {
  const at = (worldSize: number) => ({ ...size, center, worldSize });
  return (
    CLOSER_WORLD_SIZES.map(at).find(showsOutlines) ?? at(FARTHEST_WORLD_SIZE)
  );
}

function namesInView(
  view: Viewport,
  areas: typeof countries,
  kind: Label['kind'],
): LabelChoices[] {
  return areas.flatMap(({ name, span, ...place }) => {
    const middle = placeOnScreen(view, place);
    const areaWidth = (span / 360) * view.worldSize;
    if (!isInView(view, middle) || areaWidth < textWidth(name) / 2) {
      return [];
    }
    const reach = Math.min(NAME_REACH, areaWidth / 4);
    return [choicesAround({ text: name, kind, middle, angle: 0 }, reach)];
  });
}

export function worldLabels(view: Viewport): LabelChoices[] {
  const countryNames = namesInView(view, countries, 'country');
  // Provinces would only crowd a view that several countries already explain.
  return countryNames.length > 2
    ? countryNames
    : [...countryNames, ...namesInView(view, provinces, 'province')];
}
