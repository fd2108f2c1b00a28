import type { FC, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { theme } from '../../theme';
import { Column } from '../ui';

interface Props {
  children: ReactNode;
}

/** A row of filter chips under a header. It scrolls sideways, out to the screen's edges. */
export const FilterBar: FC<Props> = ({ children }) => (
  <Column>
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      // Taps in a chip's sheet pass through here, and would otherwise only close the keyboard.
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  </Column>
);

const styles = StyleSheet.create({
  bar: { marginHorizontal: -theme.spacing.lg },
  chips: {
    gap: 6,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.xs,
  },
});
