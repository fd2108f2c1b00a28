import { SIGNATURE_SIZE } from '../../services/signatureCapture';
import type { Point, Stroke } from '../../types/draft';

// About 6 mm on a phone: less than an initial, and more than a tap.
const SMALLEST_MARK = 40;
// Far more than any signature. It keeps a draft small when a child gets hold of the pad.
const MOST_POINTS = 10_000;

const clamp = (value: number, most: number): number =>
  Math.round(Math.min(Math.max(value, 0), most) * 10) / 10;

/** A touch on a pad of `padWidth`, in the units that strokes are kept in. */
export function toPoint(
  touch: { x: number; y: number },
  padWidth: number,
): Point {
  const scale = SIGNATURE_SIZE.width / padWidth;
  return [
    clamp(touch.x * scale, SIGNATURE_SIZE.width),
    clamp(touch.y * scale, SIGNATURE_SIZE.height),
  ];
}

/** Dots alone are no signature, however many there are. */
export function isSignature(strokes: Stroke[]): boolean {
  return strokes.some(([[startX, startY] = [0, 0], ...rest]) =>
    rest.some(([x, y]) => Math.hypot(x - startX, y - startY) >= SMALLEST_MARK),
  );
}

export function hasRoomForMore(strokes: Stroke[]): boolean {
  return (
    strokes.reduce((points, stroke) => points + stroke.length, 0) < MOST_POINTS
  );
}

/** An SVG path that curves from midpoint to midpoint, which rounds off the corners between touches. */
export function toPath(stroke: Stroke): string {
  return stroke
    .map(([x, y], index) => {
      const [nextX, nextY] = stroke[index + 1] ?? [x, y];
      const start = index === 0 ? `M${x} ${y}` : '';
      return `${start}Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
    })
    .join('');
}
