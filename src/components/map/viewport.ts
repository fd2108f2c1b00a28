import {
  EARTH_RADIUS_METRES,
  pathToLines,
  type Coordinates,
  type MapPoint,
  type TileAddress,
} from '@doorpost/domain';
import { pointToTileFraction } from '@mapbox/tilebelt';

export interface Size {
  width: number;
  height: number;
}

/** The part of the Web Mercator world that a map shows. */
export interface Viewport extends Size {
  center: Coordinates;
  /** The width of the whole world at this scale, in screen points. */
  worldSize: number;
}

/** A tile's square on the screen. */
export interface TileSlot extends TileAddress {
  left: number;
  top: number;
  size: number;
  /** Screen points for each of the tile's own units. */
  scale: number;
}

// Web Mercator stops short of the poles.
const LAST_LATITUDE = 85;

/** From 0 to 1, rightwards and downwards. */
function shareOfWorld({ latitude, longitude }: Coordinates): MapPoint {
  const onMap = Math.max(-LAST_LATITUDE, Math.min(LAST_LATITUDE, latitude));
  const [x, y] = pointToTileFraction(longitude, onMap, 0);
  return [x, y];
}

export function metresRoundTheWorld({ latitude }: Coordinates): number {
  const onMap = Math.min(LAST_LATITUDE, Math.abs(latitude));
  return 2 * Math.PI * EARTH_RADIUS_METRES * Math.cos((onMap * Math.PI) / 180);
}

export function middleOf({ width, height }: Size): MapPoint {
  return [width / 2, height / 2];
}

export function isInView({ width, height }: Size, [x, y]: MapPoint): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

export function placeOnScreen(view: Viewport, place: Coordinates): MapPoint {
  const [centerX, centerY] = shareOfWorld(view.center);
  const [x, y] = shareOfWorld(place);
  const shortWayRound = x - centerX - Math.round(x - centerX);
  return [
    view.width / 2 + shortWayRound * view.worldSize,
    view.height / 2 + (y - centerY) * view.worldSize,
  ];
}

export function pointOnScreen(slot: TileSlot, [x, y]: MapPoint): MapPoint {
  return [slot.left + x * slot.scale, slot.top + y * slot.scale];
}

export function pathOnScreen(slot: TileSlot, path: string): MapPoint[][] {
  return pathToLines(path).map(line =>
    line.map(point => pointOnScreen(slot, point)),
  );
}

export function slotsInView(
  view: Viewport,
  zoom: number,
  extent: number,
): TileSlot[] {
  const count = 2 ** zoom;
  const size = view.worldSize / count;
  const [centerX, centerY] = shareOfWorld(view.center);
  const left = centerX * view.worldSize - view.width / 2;
  const top = centerY * view.worldSize - view.height / 2;

  const indexesOver = (start: number, length: number) => {
    const first = Math.floor(start / size);
    const end = Math.ceil((start + length) / size);
    return Array.from({ length: end - first }, (_, index) => first + index);
  };
  const rows = indexesOver(top, view.height).filter(y => y >= 0 && y < count);
  return rows.flatMap(row =>
    indexesOver(left, view.width).map(column => ({
      x: ((column % count) + count) % count,
      y: row,
      left: column * size - left,
      top: row * size - top,
      size,
      scale: size / extent,
    })),
  );
}
