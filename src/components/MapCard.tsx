import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './ui';
import { theme } from '../theme';

interface Props {
  /** Fills the top of the card, from edge to edge. */
  map: ReactNode;
  children: ReactNode;
}

const INNER_RADIUS = theme.radius.card - theme.frosted.borderWidth;

export const MapCard: FC<Props> = ({ map, children }) => (
  <Card>
    <View style={styles.map}>{map}</View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  map: {
    marginTop: -theme.spacing.lg,
    marginHorizontal: -theme.spacing.lg,
    borderTopLeftRadius: INNER_RADIUS,
    borderTopRightRadius: INNER_RADIUS,
    overflow: 'hidden',
  },
});
