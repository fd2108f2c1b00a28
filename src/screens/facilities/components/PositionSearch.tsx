import { POSITION_WAIT, SECOND } from '@doorpost/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { theme } from '../../../theme';

interface Props {
  /** Without a map above it, the bar comes with a picture that keeps the map's place. */
  hasMap: boolean;
}

/** How much of the wait for a position has passed. */
export const PositionSearch: FC<Props> = ({ hasMap }) => {
  const now = useNow(SECOND / 10);
  const [startedAt] = useState(now);
  const percent = Math.min(100, (100 * (now - startedAt)) / POSITION_WAIT);

  return (
    <>
      {!hasMap && (
        <View style={styles.noMap}>
          <View style={styles.ring}>
            <View style={styles.ring}>
              <View style={styles.dot}>
                <LocateFixed color={theme.colors.onPrimary} size={26} />
              </View>
            </View>
          </View>
        </View>
      )}
      <View
        accessible
        role="progressbar"
        aria-label="Finding your location"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </>
  );
};

const circle = { padding: theme.spacing.lg, borderRadius: theme.radius.round };

const styles = StyleSheet.create({
  noMap: {
    ...theme.layout.center,
    height: 180,
    backgroundColor: theme.colors.primaryTint,
  },
  ring: { ...circle, padding: 20, backgroundColor: theme.colors.pulse },
  dot: { ...circle, backgroundColor: theme.colors.primary },
  track: { backgroundColor: theme.colors.primaryLine },
  bar: { height: 4, backgroundColor: theme.colors.primary },
});
