import { segmentsOf, type MapPoint } from '@doorpost/domain';

export function distance([ax, ay]: MapPoint, [bx, by]: MapPoint): number {
  return Math.hypot(bx - ax, by - ay);
}

/** Points at even steps along a line, from its start. */
export function stepsAlong(line: MapPoint[], step: number): MapPoint[] {
  const points: MapPoint[] = [];
  let ahead = 0;
  for (const [start, end] of segmentsOf(line)) {
    const length = distance(start, end);
    for (; ahead < length; ahead += step) {
      points.push([
        start[0] + ((end[0] - start[0]) * ahead) / length,
        start[1] + ((end[1] - start[1]) * ahead) / length,
      ]);
    }
    ahead -= length;
  }
  return points;
}
