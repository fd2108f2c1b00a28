import { createRequire } from 'node:module';
import { linesToPath } from '@doorpost/domain';
import type { GeoJSON, Position } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { merge, mesh } from 'topojson-client';
import type {
  GeometryCollection,
  MultiPolygon,
  Polygon,
  Topology,
} from 'topojson-specification';
import { longitudeNear } from '../../server/src/geo/geometry';

type Atlas = Topology<{
  countries: GeometryCollection & { geometries: (Polygon | MultiPolygon)[] };
}>;

interface OverviewTiles {
  zoom: number;
  extent: number;
  /** By row, then by column. */
  tiles: { land: string; borders: string }[][];
}

const ZOOM = 3;
const EXTENT = 2048;

/** The atlas is drawn on a globe. On a flat map, a line must not jump at the antimeridian. */
function flatten(line: Position[]): Position[] {
  let previous = line[0]?.[0] ?? 0;
  const unbroken = line.map(([longitude = 0, latitude = 0]) => {
    previous = longitudeNear(previous, longitude);
    return [previous, latitude] as const;
  });
  const middle = unbroken.reduce((sum, [x]) => sum + x, 0) / unbroken.length;
  const turn = longitudeNear(0, middle) - middle;
  return unbroken.map(([longitude, latitude]) => [longitude + turn, latitude]);
}

/** Antarctica's coast goes once round the globe, and has to be closed by way of the pole. */
function flattenRing(ring: Position[]): Position[] {
  const flat = flatten(ring);
  const [start = 0, end = 0] = [flat[0]?.[0], flat.at(-1)?.[0]];
  const circlesThePole = Math.abs(end - start) > 180;
  return circlesThePole
    ? [...flat, [end, -90], [start, -90], ...flat.slice(0, 1)]
    : flat;
}

function cutterFor(geometry: GeoJSON) {
  const options = { extent: EXTENT, buffer: 48, tolerance: 1 };
  const index = new GeoJSONVT(geometry, options);
  return (x: number, y: number) => {
    const features = index.getTile(ZOOM, x, y)?.features ?? [];
    return linesToPath(
      features.flatMap(feature => (feature.type === 1 ? [] : feature.geometry)),
    );
  };
}

export function cutOverviewTiles(): OverviewTiles {
  const atlas: Atlas = createRequire(import.meta.url)(
    'world-atlas/countries-50m.json',
  );
  const { countries } = atlas.objects;
  const land = merge(atlas, countries.geometries);
  const borders = mesh(atlas, countries, (one, other) => one !== other);

  const cutLand = cutterFor({
    ...land,
    coordinates: land.coordinates.map(rings => rings.map(flattenRing)),
  });
  const cutBorders = cutterFor(borders);
  const indexes = [...Array(2 ** ZOOM).keys()];
  const tiles = indexes.map(y =>
    indexes.map(x => ({ land: cutLand(x, y), borders: cutBorders(x, y) })),
  );
  return { zoom: ZOOM, extent: EXTENT, tiles };
}
