import type { Coordinates } from '@doorpost/domain';
import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { theme } from '../../theme';
import { MapCanvas } from './MapCanvas';
import { TileFrame } from './TileFrame';
import type { Size } from './viewport';
import { worldLabels, worldTiles, worldViewport } from './worldView';

interface Props {
  center: Coordinates;
  size: Size;
}

const { map } = theme;

export function WorldMap({ center, size }: Props): ReactElement {
  const view = worldViewport(center, size);
  return (
    <MapCanvas
      view={view}
      labels={worldLabels(view)}
      credit="Natural Earth, GeoNames"
    >
      <Rect {...size} fill={map.water} />
      {worldTiles(view).map(({ slot, land, borders }) => (
        <TileFrame key={`${slot.left}/${slot.top}`} slot={slot}>
          <G strokeWidth={1 / slot.scale} strokeLinejoin="round">
            <Path d={land} fill={map.land} stroke={map.shore} />
            <Path d={borders} fill="none" stroke={map.border} />
          </G>
        </TileFrame>
      ))}
    </MapCanvas>
  );
}
