import type { MapPoint } from '@doorpost/domain';
import { joinLines, leadsInto } from './joinLines';

/** A square, from `min` to `max` on both axes. */
interface Frame {
  min: number;
  max: number;
}

/** A stretch of the sea's edge that starts and ends on the frame. */
interface Stretch {
  start: MapPoint;
  points: MapPoint[];
  end: MapPoint;
}

const FULL_TURN = 2 * Math.PI;

/** Where a line from one point through another meets the frame. */
function extend(from: MapPoint, [x, y]: MapPoint, frame: Frame): MapPoint {
  if ([x, y].some(at => at === frame.min || at === frame.max)) {
    return [x, y];
  }
  const [dx, dy] = [x - from[0], y - from[1]];
  const stepsToEdge = (at: number, step: number) =>
    step === 0 ? Infinity : ((step > 0 ? frame.max : frame.min) - at) / step;
  const steps = Math.min(stepsToEdge(x, dx), stepsToEdge(y, dy));
  return [Math.round(x + steps * dx), Math.round(y + steps * dy)];
}

/** A coast that stops at the edge of its extract is taken to run straight on. */
function toStretch(coast: MapPoint[], frame: Frame): Stretch[] {
  const [first, last] = [coast[0], coast.at(-1)];
  if (!first || !last) {
    return [];
  }
  const [start, end] = [extend(last, first, frame), extend(first, last, frame)];
  return [{ start, points: [start, ...coast, end], end }];
}

function nextClockwise(from: MapPoint, choices: Stretch[], frame: Frame) {
  const middle = (frame.min + frame.max) / 2;
  const bearing = ([x, y]: MapPoint) => Math.atan2(y - middle, x - middle);
  const turnTo = ({ start }: Stretch) =>
    (bearing(start) - bearing(from) + FULL_TURN) % FULL_TURN;
  return choices.reduce((a, b) => (turnTo(b) < turnTo(a) ? b : a));
}

/**
 * OpenStreetMap has no sea, only coasts that run with the water on their right.
 * Following each coast, and the frame clockwise to the next, outlines the sea.
 * An island runs the other way round, and so makes a hole.
 */
export function outlineSea(pieces: MapPoint[][], frame: Frame): MapPoint[][] {
  const { min, max } = frame;
  const corners: MapPoint[] = [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
  ];
  const lines = joinLines(pieces);
  const islands = lines.filter(line => leadsInto(line, line));
  const coasts = lines
    .filter(line => !islands.includes(line))
    .flatMap(line => toStretch(line, frame));
  if (coasts.length === 0) {
    return islands.length > 0 ? [corners, ...islands] : [];
  }

  const unused = new Set<Stretch>([
    ...coasts,
    ...corners.map(corner => ({
      start: corner,
      points: [corner],
      end: corner,
    })),
  ]);
  const followFrom = (first: Stretch): MapPoint[] => {
    const outline: MapPoint[] = [];
    let stretch = first;
    while (unused.delete(stretch)) {
      outline.push(...stretch.points);
      stretch = nextClockwise(stretch.end, [first, ...unused], frame);
    }
    return outline;
  };
  const outlines = coasts.map(followFrom).filter(({ length }) => length > 0);
  return [...outlines, ...islands];
}
