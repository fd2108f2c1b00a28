import type { MapLayer } from '@doorpost/domain';
import type { ColumnType } from 'kysely';

/** Longitude, then latitude, as in GeoJSON. */
export type Position = [number, number];

export type Geometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'Polygon'; coordinates: Position[][] };

export type FeatureKind = MapLayer | 'house' | 'town' | 'coast';

export interface GeoFeature {
  kind: FeatureKind;
  /** A road's or a town's name, or a house's number. */
  name: string | null;
  /** The rest of a house's address, as far as the data gives it. */
  street: string | null;
  postcode: string | null;
  town: string | null;
  geometry: Geometry;
}

export interface GeoTables {
  geoFeatures: GeoFeature & {
    region: string;
    bounds: ColumnType<never, string, never>;
  };
  worldTowns: { name: string; latitude: number; longitude: number };
}
