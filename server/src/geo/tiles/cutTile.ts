import {
  linesToPath,
  MAP_LAYERS,
  ROAD_LAYERS,
  STREET_TILE_EXTENT,
  STREET_TILE_ZOOM,
  type MapPoint,
  type StreetTile,
  type TileAddress,
} from '@doorpost/domain';
import { tileToBBOX } from '@mapbox/tilebelt';
import GeoJSONVT from 'geojson-vt';
import type { Database } from '../../db/connect';
import type { FeatureKind } from '../../db/tables/geo';
import { featuresWithin, type RegionFeature } from '../features';
import { centreOf, type Bounds } from '../geometry';
import { joinLines } from './joinLines';
import { outlineSea } from './sea';

/** The part of a feature that lies on a tile, in the tile's units. */
type Piece = RegionFeature & { lines: MapPoint[][] };

// A tile reaches past its edges, so that a road just outside still draws its near half.
const MARGIN = STREET_TILE_EXTENT / 16;
// A tile that is all sea can tell so only from the coast on its neighbour.
const COAST_MARGIN = STREET_TILE_EXTENT;

function boundsOfTile({ x, y }: TileAddress, margin: number): Bounds {
  const [west, south, east, north] = tileToBBOX([x, y, STREET_TILE_ZOOM]);
  const share = margin / STREET_TILE_EXTENT;
  const [width, height] = [(east - west) * share, (north - south) * share];
  return {
    west: west - width,
    south: south - height,
    east: east + width,
    north: north + height,
  };
}

async function piecesOn(
  db: Database,
  tile: TileAddress,
  kinds: FeatureKind[],
  margin: number,
): Promise<Piece[]> {
  const found = await featuresWithin(db, boundsOfTile(tile, margin), kinds);
  const index = new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: found.map(({ kind, geometry }, id) => ({
        type: 'Feature',
        id,
        properties: null,
        geometry: kind === 'house' ? centreOf(geometry) : geometry,
      })),
    },
    { maxZoom: STREET_TILE_ZOOM, extent: STREET_TILE_EXTENT, buffer: margin },
  );
  const cut = index.getTile(STREET_TILE_ZOOM, tile.x, tile.y)?.features ?? [];
  return cut.flatMap(({ id, type, geometry }) => {
    const feature = found[Number(id)];
    const isPoint = type === 1;
    return feature
      ? { ...feature, lines: isPoint ? [geometry] : geometry }
      : [];
  });
}

/** Where regions overlap, the same line comes twice. */
function linesOf(pieces: Piece[]): MapPoint[][] {
  const lines = pieces.flatMap(piece => piece.lines);
  return [...new Map(lines.map(line => [String(line), line])).values()];
}

async function seaOn(db: Database, tile: TileAddress): Promise<MapPoint[][]> {
  const pieces = await piecesOn(db, tile, ['coast'], COAST_MARGIN);
  // Two surveys of one coast cross each other, so only the fullest counts.
  const [coast = []] = [...new Set(pieces.map(({ region }) => region))]
    .map(region => linesOf(pieces.filter(piece => piece.region === region)))
    .sort((a, b) => b.flat().length - a.flat().length);
  return outlineSea(coast, {
    min: -COAST_MARGIN,
    max: STREET_TILE_EXTENT + COAST_MARGIN,
  });
}

const ofKinds = (pieces: Piece[], kinds: readonly FeatureKind[]) =>
  pieces.filter(({ kind }) => kinds.includes(kind));

function streetsOf(roads: Piece[]): StreetTile['streets'] {
  const names = new Set(roads.flatMap(({ name }) => name ?? []));
  return [...names].map(name => {
    const lines = linesOf(roads.filter(road => road.name === name));
    return { name, path: linesToPath(joinLines(lines)) };
  });
}

function numbersOf(houses: Piece[]): StreetTile['houses'] {
  return houses.flatMap(({ name, lines }) =>
    name ? lines.flat().map(([x, y]) => ({ number: name, x, y })) : [],
  );
}

/** Outside every imported region the tile is empty. */
export async function cutTile(
  db: Database,
  tile: TileAddress,
): Promise<StreetTile> {
  const pieces = await piecesOn(db, tile, [...MAP_LAYERS, 'house'], MARGIN);
  const sea = await seaOn(db, tile);

  const layers: StreetTile['layers'] = {};
  for (const layer of MAP_LAYERS) {
    const lines = layer === 'sea' ? sea : linesOf(ofKinds(pieces, [layer]));
    if (lines.length > 0) {
      layers[layer] = linesToPath(lines);
    }
  }
  return {
    layers,
    // Main roads first, as the first name has the best chance of finding room.
    streets: streetsOf(
      ROAD_LAYERS.toReversed().flatMap(layer => ofKinds(pieces, [layer])),
    ),
    houses: numbersOf(ofKinds(pieces, ['house'])),
  };
}
