import {
  ROAD_LAYERS,
  type Coordinates,
  type MapPoint,
  type StreetTile,
} from '@doorpost/domain';
import {
  choicesAround,
  contains,
  textWidth,
  type Label,
  type LabelChoices,
} from './labelLayout';
import { distance, stepsAlong } from './lines';
import { pinFootprint } from './Pin';
import {
  isInView,
  metresRoundTheWorld,
  middleOf,
  pathOnScreen,
  pointOnScreen,
  type Size,
  type TileSlot,
  type Viewport,
} from './viewport';

export interface PlacedTile {
  slot: TileSlot;
  tile: StreetTile;
}

const METRES_PER_POINT = 0.45;
const STEP = 6;
// The least that a name's two ends may be apart, as a share of the road between them.
const STRAIGHT_ENOUGH = 0.985;
// Any farther, and a number would stand on the house next door.
const NUMBER_REACH = 10;
const HOUSE_SIZE = 40;

const nearestTo = (point: MapPoint) => (a: Label, b: Label) =>
  distance(a.middle, point) - distance(b.middle, point);

export function streetViewport(center: Coordinates, size: Size): Viewport {
  const worldSize = metresRoundTheWorld(center) / METRES_PER_POINT;
  return { ...size, center, worldSize };
}

/** Without a building or a road in view, a street map would be a blank. */
export function showsStreets(view: Size, tiles: PlacedTile[]): boolean {
  return tiles.some(({ slot, tile }) =>
    [...ROAD_LAYERS, 'building' as const].some(layer =>
      pathOnScreen(slot, tile.layers[layer] ?? '').some(line =>
        stepsAlong(line, STEP).some(point => isInView(view, point)),
      ),
    ),
  );
}

/** Every straight stretch in view that is long enough for the name, which never stands on its head. */
function choicesAlong(
  line: MapPoint[],
  text: string,
  view: Size,
): LabelChoices {
  const points = stepsAlong(line, STEP);
  const steps = Math.ceil(textWidth(text) / STEP);
  return points.flatMap((start, index) => {
    const end = points[index + steps];
    if (
      !end ||
      !isInView(view, start) ||
      distance(start, end) < steps * STEP * STRAIGHT_ENOUGH
    ) {
      return [];
    }
    return {
      text,
      kind: 'street',
      middle: [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2],
      angle: Math.atan((end[1] - start[1]) / (end[0] - start[0])),
    };
  });
}

function streetNames(view: Size, tiles: PlacedTile[]): LabelChoices[] {
  const byName = new Map<string, LabelChoices>();
  for (const { slot, tile } of tiles) {
    for (const { name, path } of tile.streets) {
      const choices = pathOnScreen(slot, path).flatMap(line =>
        choicesAlong(line, name, view),
      );
      byName.set(name, [...(byName.get(name) ?? []), ...choices]);
    }
  }
  // Halfway between the pin and the left edge, a name crowds neither.
  const ideal: MapPoint = [view.width / 4, view.height / 2];
  return [...byName.values()].map(choices => choices.sort(nearestTo(ideal)));
}

/** The pin hides the number of the house it stands at, so that one may go under its tip. */
function choicesFor(house: Label, pin: MapPoint): LabelChoices {
  const choices = choicesAround(house, NUMBER_REACH);
  const isAtPin = pinFootprint(pin).some(box => contains(box, house.middle));
  const underTip: Label = { ...house, middle: [pin[0], pin[1] + NUMBER_REACH] };
  return isAtPin ? [...choices, underTip] : choices;
}

function houseNumbers(view: Size, tiles: PlacedTile[]): LabelChoices[] {
  const houses: Label[] = [];
  for (const { slot, tile } of tiles) {
    for (const { number, x, y } of tile.houses) {
      const middle = pointOnScreen(slot, [x, y]);
      // Neighbouring tiles repeat a number, and so does each shop in a building.
      const repeats = (other: Label) =>
        other.text === number && distance(other.middle, middle) < HOUSE_SIZE;
      if (isInView(view, middle) && !houses.some(repeats)) {
        houses.push({ text: number, kind: 'house', middle, angle: 0 });
      }
    }
  }
  const pin = middleOf(view);
  return houses.sort(nearestTo(pin)).map(house => choicesFor(house, pin));
}

export function streetLabels(view: Size, tiles: PlacedTile[]): LabelChoices[] {
  return [...streetNames(view, tiles), ...houseNumbers(view, tiles)];
}
