import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';

interface Props {
  count?: number;
}

/** The skeleton of cards that are still loading. */
export const CardPlaceholders: FC<Props> = ({ count = 4 }) => (
  <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
    {Array.from({ length: count }, (_, index) => (
      <Card key={index}>
        <View style={[styles.bar, styles.title]} />
        <View style={[styles.bar, styles.detail]} />
        <Divider />
        <View style={styles.bar} />
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  cards: { gap: theme.spacing.md },
  bar: {
    height: 12,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.skeleton,
  },
  title: { width: '55%', height: 16 },
  detail: { width: '35%' },
});
