import { z } from 'zod';

/** Street tiles lie on the Web Mercator grid, at this one zoom level. */
export const STREET_TILE_ZOOM = 16;
/** A street tile's own units run from 0 to this, rightwards and downwards. */
export const STREET_TILE_EXTENT = 4096;

const OFF_THE_MAP = 'There is no such map tile.';
const tileIndexSchema = z.coerce
  .number(OFF_THE_MAP)
  .int()
  .min(0)
  .lt(2 ** STREET_TILE_ZOOM);

export const tileAddressSchema = z.object({
  x: tileIndexSchema,
  y: tileIndexSchema,
});
export type TileAddress = z.infer<typeof tileAddressSchema>;

export const ROAD_LAYERS = ['path', 'lane', 'street', 'mainRoad'] as const;
export const MAP_LAYERS = [
  'sea',
  'green',
  'water',
  'stream',
  'railway',
  'building',
  ...ROAD_LAYERS,
] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export const streetTileSchema = z.object({
  /** One SVG path for each layer that the tile has. */
  layers: z.partialRecord(z.enum(MAP_LAYERS), z.string()),
  streets: z.array(z.object({ name: z.string(), path: z.string() })),
  houses: z.array(
    z.object({ number: z.string(), x: z.number(), y: z.number() }),
  ),
});
export type StreetTile = z.infer<typeof streetTileSchema>;

export type MapPoint = [x: number, y: number];

export function linesToPath(lines: MapPoint[][]): string {
  return lines
    .map(line => `M${line.map(point => point.join(' ')).join('L')}`)
    .join('');
}

export function pathToLines(path: string): MapPoint[][] {
  const toPoint = (pair: string): MapPoint => {
    const [x, y] = pair.split(' ');
    return [Number(x), Number(y)];
  };
  const [, ...lines] = path.split('M');
  return lines.map(line => line.split('L').map(toPoint));
}

/** Each point of a line, paired with the next. */
export function segmentsOf(line: MapPoint[]): [MapPoint, MapPoint][] {
  return line.flatMap((start, index) => {
    const end = line[index + 1];
    return end ? [[start, end]] : [];
  });
}
