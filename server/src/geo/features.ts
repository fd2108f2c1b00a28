import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../db/connect';
import type { FeatureKind, GeoFeature } from '../db/tables/geo';
import type { Bounds } from './geometry';

export type RegionFeature = GeoFeature & { region: string };

const NEAR_ANTIMERIDIAN = 179;

export function toBox({ west, south, east, north }: Bounds): string {
  return `(${west},${south}),(${east},${north})`;
}

/** Whether a box meets the bounds, on either side of the antimeridian. */
export function overlaps(
  box: Expression<unknown>,
  bounds: Bounds,
): Expression<SqlBool> {
  const { west, east } = bounds;
  const turns = [
    0,
    ...(east > NEAR_ANTIMERIDIAN ? [-360] : []),
    ...(west < -NEAR_ANTIMERIDIAN ? [360] : []),
  ];
  const tests = turns.map(turn => {
    const turned = { ...bounds, west: west + turn, east: east + turn };
    return sql`${box} && ${toBox(turned)}::box`;
  });
  return sql`(${sql.join(tests, sql` or `)})`;
}

export function featuresWithin(
  db: Database,
  bounds: Bounds,
  kinds: readonly FeatureKind[],
): Promise<RegionFeature[]> {
  return db
    .selectFrom('geoFeatures')
    .select(['region', 'kind', 'name', 'geometry'])
    .select(['street', 'postcode', 'town'])
    .where(overlaps(sql.ref('bounds'), bounds))
    .where('kind', 'in', kinds)
    .execute();
}
