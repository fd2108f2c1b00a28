import type { MapPoint } from '@doorpost/domain';

type Line = MapPoint[];

export function leadsInto(first: Line, second: Line): boolean {
  return String(first.at(-1)) === String(second[0]);
}

/** OpenStreetMap holds a street or a coast in short pieces. This puts them end to end again. */
export function joinLines(pieces: Line[]): Line[] {
  let lines: Line[] = [];
  for (const piece of pieces) {
    const before = lines.find(line => leadsInto(line, piece));
    const after = lines.find(line => line !== before && leadsInto(piece, line));
    lines = lines.filter(line => line !== before && line !== after);
    lines.push([
      ...(before?.slice(0, -1) ?? []),
      ...piece,
      ...(after?.slice(1) ?? []),
    ]);
  }
  return lines;
}
