import { segmentsOf } from '@doorpost/domain';
import { PARKS, STREETS, WATERS, type Spot, type Street } from './districtPlan';

interface Plot {
  outline: Spot[];
  door: Spot;
}

interface House extends Plot {
  street: string;
  number: number;
}

type Segment = [Spot, Spot];
type Side = 1 | -1;

const LEFT = 1;
const RIGHT = -1;
const STREET_CLEARANCE = 9;
const NEIGHBOUR_CLEARANCE = 3;

/** Looks random, and is the same on every run. */
const vary = (seed: number, least: number, most: number) =>
  least + ((seed * seed * 31 + seed * 17) % 97) * ((most - least) / 96);

function gapTo([x, y]: Spot, [[ax, ay], [bx, by]]: Segment): number {
  const [dx, dy] = [bx - ax, by - ay];
  const along = ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy);
  const share = Math.max(0, Math.min(1, along));
  return Math.hypot(ax + share * dx - x, ay + share * dy - y);
}

export const closed = (outline: Spot[]): Spot[] => [
  ...outline,
  ...outline.slice(0, 1),
];

/** Tries spots all along the walls, so that walls which only cross are caught too. */
function keepsClear({ outline }: Plot, lines: Spot[][], clearance: number) {
  const obstacles = lines.flatMap(segmentsOf);
  return segmentsOf(closed(outline)).every(([[ax, ay], [bx, by]]) =>
    [0, 0.2, 0.4, 0.6, 0.8].every(share => {
      const spot: Spot = [ax + share * (bx - ax), ay + share * (by - ay)];
      return obstacles.every(segment => gapTo(spot, segment) >= clearance);
    }),
  );
}

function isWithin([x, y]: Spot, area: Spot[]): boolean {
  const crossings = segmentsOf(closed(area)).filter(
    ([[ax, ay], [bx, by]]) =>
      ay > y !== by > y && x < ax + ((y - ay) * (bx - ax)) / (by - ay),
  );
  return crossings.length % 2 === 1;
}

function isFree(plot: Plot, built: Plot[]): boolean {
  const [x, y] = plot.door;
  const neighbours = built
    .filter(({ door }) => Math.hypot(door[0] - x, door[1] - y) < 60)
    .map(({ outline }) => outline);
  const areas = [...PARKS, ...WATERS, ...neighbours];
  const courses = STREETS.map(({ course }) => course);
  return (
    !areas.some(area => isWithin(plot.door, area)) &&
    keepsClear(plot, areas.map(closed), NEIGHBOUR_CLEARANCE) &&
    keepsClear(plot, courses, STREET_CLEARANCE)
  );
}

function* plotsAlong(
  [[ax, ay], [bx, by]]: Segment,
  side: Side,
): Generator<Plot> {
  const length = Math.hypot(bx - ax, by - ay);
  const [dx, dy] = [(bx - ax) / length, (by - ay) / length];
  const at = (along: number, away: number): Spot => [
    ax + along * dx - side * away * dy,
    ay + along * dy + side * away * dx,
  ];
  let seed = Math.round(Math.abs(ax + 3 * ay)) + side;
  for (let start = 12; start < length - 16; seed += 1) {
    const end = start + vary(seed, 14, 24);
    const middle = (start + end) / 2;
    const front = vary(seed + 40, 10, 13);
    const back = front + vary(seed + 70, 12, 18);
    const wing = [at(end, back + 7), at(middle, back + 7), at(middle, back)];
    const rear = seed % 3 === 0 ? wing : [at(end, back)];
    yield {
      outline: [at(start, front), at(end, front), ...rear, at(start, back)],
      door: at(middle, front),
    };
    start = end + vary(seed + 20, 4, 8);
  }
}

const plotsOf = ({ course }: Street, side: Side) =>
  segmentsOf(course).flatMap(segment => [...plotsAlong(segment, side)]);

/** Lines each street with houses wherever there is room: odd on the left, even on the right. */
function buildHouses(): House[] {
  const houses: House[] = [];
  for (const street of STREETS) {
    for (const side of [LEFT, RIGHT] as const) {
      let number = side === LEFT ? 1 : 2;
      for (const plot of plotsOf(street, side)) {
        if (isFree(plot, houses)) {
          houses.push({ ...plot, street: street.name, number });
          number += 2;
        }
      }
    }
  }
  return houses;
}

export const HOUSES = buildHouses();
