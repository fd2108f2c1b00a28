import type { Coordinates } from '@doorpost/domain';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatCoordinates } from '../../text/coordinates';
import { theme } from '../../theme';
import { StreetMap } from './StreetMap';
import { showsStreets, streetViewport } from './streetView';
import { useStreetTiles } from './useStreetTiles';
import type { Size } from './viewport';
import { WorldMap } from './WorldMap';

interface Props {
  center: Coordinates;
  /** In metres. Drawn as a circle round the pin. */
  accuracy?: number;
  style?: StyleProp<ViewStyle>;
}

// Plain numbers, so that typing in a form beside the map does not draw it again.
type BestMapProps = Coordinates & Size & Pick<Props, 'accuracy'>;

const BestMap = memo(
  ({ latitude, longitude, accuracy, ...size }: BestMapProps) => {
    const center = { latitude, longitude };
    const view = streetViewport(center, size);
    const tiles = useStreetTiles(view);
    if (!tiles) {
      return null;
    }
    return showsStreets(view, tiles) ? (
      <StreetMap view={view} tiles={tiles} accuracy={accuracy} />
    ) : (
      <WorldMap center={center} size={size} />
    );
  },
);

/** A pin on the street map, or on the overview of the world where there are no streets to show. */
export function FacilityMap({ center, accuracy, style }: Props): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      accessible
      role="img"
      aria-label={`Map with a pin at ${formatCoordinates(center)}`}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.map, style]}
    >
      {size.width > 0 && size.height > 0 && (
        <BestMap
          latitude={center.latitude}
          longitude={center.longitude}
          accuracy={accuracy}
          width={size.width}
          height={size.height}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    alignSelf: 'stretch',
    height: 180,
    overflow: 'hidden',
    backgroundColor: theme.map.land,
  },
});
