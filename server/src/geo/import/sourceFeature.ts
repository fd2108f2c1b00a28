import { latitudeSchema, longitudeSchema } from '@doorpost/domain';
import { z } from 'zod';
import type { Geometry, Position } from '../../db/tables/geo';
import { longitudeNear } from '../geometry';

// A third number is a height, which the map has no use for.
const position = z
  .tuple([longitudeSchema, latitudeSchema], z.number())
  .transform(([longitude, latitude]): Position => [longitude, latitude]);
const line = z.array(position).min(2);
const polygon = z.array(line).min(1);

const shape = <Type extends string, Schema extends z.ZodType>(
  type: Type,
  coordinates: Schema,
) => z.object({ type: z.literal(type), coordinates });

/** A GeoJSON feature whose properties are OpenStreetMap tags. */
export const sourceFeatureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.record(z.string(), z.unknown()).nullable(),
  geometry: z
    .discriminatedUnion('type', [
      shape('Point', position),
      shape('MultiPoint', z.array(position)),
      shape('LineString', line),
      shape('MultiLineString', z.array(line)),
      shape('Polygon', polygon),
      shape('MultiPolygon', z.array(polygon)),
    ])
    .nullable(),
});
export type SourceFeature = z.infer<typeof sourceFeatureSchema>;

/** Keeps a line that crosses the antimeridian from running the long way round the world. */
function unbroken(positions: Position[], start?: Position): Position[] {
  return positions.map(([longitude, latitude]) => [
    longitudeNear(start?.[0] ?? longitude, longitude),
    latitude,
  ]);
}

const toPoint = (coordinates: Position): Geometry => ({
  type: 'Point',
  coordinates,
});

const toLine = (positions: Position[]): Geometry => ({
  type: 'LineString',
  coordinates: unbroken(positions, positions[0]),
});

const toPolygon = (rings: Position[][]): Geometry => ({
  type: 'Polygon',
  coordinates: rings.map(ring => unbroken(ring, rings[0]?.[0])),
});

/** The single points, lines or polygons that a feature is made of. */
export function partsOf({ geometry }: SourceFeature): Geometry[] {
  switch (geometry?.type) {
    case 'Point':
      return [toPoint(geometry.coordinates)];
    case 'MultiPoint':
      return geometry.coordinates.map(toPoint);
    case 'LineString':
      return [toLine(geometry.coordinates)];
    case 'MultiLineString':
      return geometry.coordinates.map(toLine);
    case 'Polygon':
      return [toPolygon(geometry.coordinates)];
    case 'MultiPolygon':
      return geometry.coordinates.map(toPolygon);
    default:
      return [];
  }
}
