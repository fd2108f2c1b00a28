import type { FC, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { theme } from '../theme';
import { HeroFill } from './ui';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const RADIUS = 24;
const RINGS = [55, 95, 140, 190];
const RINGS_SIZE = 250;

/** The blue card with radio waves in its corner. A screen has one at most. */
export const HeroCard: FC<Props> = ({ children, style }) => (
  <View style={[styles.card, style]}>
    <HeroFill radius={RADIUS} />
    <View aria-hidden style={styles.rings}>
      <Svg width={RINGS_SIZE} height={RINGS_SIZE} style={styles.waves}>
        {RINGS.map(radius => (
          <Circle
            key={radius}
            cx={192}
            cy={52}
            r={radius}
            fill="none"
            stroke={theme.colors.onPrimaryFaint}
          />
        ))}
      </Svg>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: theme.spacing.xl,
    padding: 22,
    borderRadius: RADIUS,
    backgroundColor: theme.colors.primary,
    boxShadow: theme.shadows.raised,
  },
  rings: {
    ...theme.layout.cover,
    borderRadius: RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  waves: { position: 'absolute', top: 0, right: 0 },
});
