import type { MapLayer } from '@doorpost/domain';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { theme } from '../../theme';
import type { PlacedTile } from './streetView';
import { TileFrame } from './TileFrame';

/** One coat of paint on a layer. Lengths are in screen points. */
interface Coat {
  layer: MapLayer;
  fill?: string;
  stroke?: string;
  width?: number;
  dashes?: number[];
}

const { map } = theme;

// From the bottom up. Every road's edge goes under every road, so that junctions stay open.
const COATS: Coat[] = [
  { layer: 'sea', fill: map.water },
  { layer: 'green', fill: map.green },
  { layer: 'water', fill: map.water },
  { layer: 'stream', stroke: map.water, width: 6 },
  { layer: 'path', stroke: map.roadEdge, width: 4.5 },
  { layer: 'lane', stroke: map.roadEdge, width: 10 },
  { layer: 'street', stroke: map.roadEdge, width: 19 },
  { layer: 'mainRoad', stroke: map.roadEdge, width: 24 },
  { layer: 'path', stroke: map.road, width: 3 },
  { layer: 'lane', stroke: map.road, width: 8 },
  { layer: 'street', stroke: map.road, width: 17 },
  { layer: 'mainRoad', stroke: map.road, width: 22 },
  { layer: 'railway', stroke: map.railway, width: 4 },
  { layer: 'railway', stroke: map.road, width: 2, dashes: [8, 12] },
  { layer: 'building', fill: map.building, stroke: map.buildingEdge, width: 1 },
];

export function StreetTileDrawing({ slot, tile }: PlacedTile): ReactElement {
  const inTileUnits = (points: number) => points / slot.scale;
  return (
    <TileFrame slot={slot}>
      {COATS.map(({ layer, fill = 'none', stroke, width = 0, dashes }, coat) =>
        tile.layers[layer] ? (
          <Path
            key={coat}
            d={tile.layers[layer]}
            fill={fill}
            stroke={stroke}
            strokeWidth={inTileUnits(width)}
            strokeDasharray={dashes?.map(inTileUnits)}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : null,
      )}
    </TileFrame>
  );
}
