import type { ReactElement } from 'react';
import { MapCanvas } from './MapCanvas';
import { StreetTileDrawing } from './StreetTileDrawing';
import { streetLabels, type PlacedTile } from './streetView';
import type { Viewport } from './viewport';

interface Props {
  view: Viewport;
  tiles: PlacedTile[];
  accuracy?: number;
}

export function StreetMap({ view, tiles, accuracy }: Props): ReactElement {
  return (
    <MapCanvas
      view={view}
      accuracy={accuracy}
      labels={streetLabels(view, tiles)}
      credit="© OpenStreetMap"
    >
      {tiles.map(({ slot, tile }) => (
        <StreetTileDrawing
          key={`${slot.x}/${slot.y}`}
          slot={slot}
          tile={tile}
        />
      ))}
    </MapCanvas>
  );
}
