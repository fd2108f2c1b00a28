import { ROAD_LAYERS } from '@doorpost/domain';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import type { FeatureKind, GeoFeature } from '../../db/tables/geo';
import { toBox } from '../features';
import { boundsOf, positionsOf } from '../geometry';
import { classify } from './classify';
import type { SourceFeature } from './sourceFeature';

export interface ImportCounts {
  addresses: number;
  buildings: number;
  roads: number;
}

type Source = AsyncIterable<SourceFeature> | Iterable<SourceFeature>;

// Counted in positions, since one forest can outweigh a thousand houses.
const BATCH_POSITIONS = 10_000;

async function* inBatches(source: Source): AsyncGenerator<GeoFeature[]> {
  let batch: GeoFeature[] = [];
  let positions = 0;
  for await (const sourceFeature of source) {
    for (const feature of classify(sourceFeature)) {
      batch.push(feature);
      positions += positionsOf(feature.geometry).length;
    }
    if (positions >= BATCH_POSITIONS) {
      yield batch;
      batch = [];
      positions = 0;
    }
  }
  yield batch;
}

async function insert(db: Database, region: string, batch: GeoFeature[]) {
  const rows = batch.map(feature => ({
    ...feature,
    region,
    bounds: toBox(boundsOf(feature.geometry)),
  }));
  await sql`
    insert into geo_features
    select * from json_populate_recordset(null::geo_features, ${JSON.stringify(rows)})
  `.execute(db);
}

const countOf = (batch: GeoFeature[], kinds: readonly FeatureKind[]) =>
  batch.filter(({ kind }) => kinds.includes(kind)).length;

/** Loads or replaces a region. Look-ups see its old data until all of the new is in. */
export function importRegion(
  db: Database,
  region: string,
  source: Source,
  onProgress?: (counts: ImportCounts) => void,
): Promise<ImportCounts> {
  return db.transaction().execute(async trx => {
    // Two imports of one region take turns, or both sets of rows would stay.
    await sql`select pg_advisory_xact_lock(hashtext(${region}))`.execute(trx);
    await trx.deleteFrom('geoFeatures').where('region', '=', region).execute();

    let counts: ImportCounts = { addresses: 0, buildings: 0, roads: 0 };
    for await (const batch of inBatches(source)) {
      await insert(trx, region, batch);
      counts = {
        addresses: counts.addresses + countOf(batch, ['house']),
        buildings: counts.buildings + countOf(batch, ['building']),
        roads: counts.roads + countOf(batch, ROAD_LAYERS),
      };
      onProgress?.(counts);
    }
    if (counts.addresses + counts.buildings + counts.roads === 0) {
      throw new Error(
        'The file holds no addresses, buildings or roads with OpenStreetMap tags.',
      );
    }
    await sql`analyze geo_features`.execute(trx);
    return counts;
  });
}
