import type { FC, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { theme } from '../../theme';
import { ColumnStyleContext } from './Column';

interface Props {
  /** The list. */
  children: ReactNode;
  detail: ReactNode;
}

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  // A large phone on its side is wide enough, but too low for two panes.
  return width >= theme.size.tablet && height >= theme.size.tablet / 1.5;
}

/** A list with its detail beside it on a tablet, and the list alone on a phone. */
export const SplitPane: FC<Props> = ({ children, detail }) => {
  const isTablet = useIsTablet();
  return (
    <View style={styles.panes}>
      <View style={isTablet ? styles.list : theme.layout.fill}>{children}</View>
      {isTablet && (
        <ColumnStyleContext value={styles.detailColumn}>
          <View style={theme.layout.fill}>{detail}</View>
        </ColumnStyleContext>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: {
    width: '40%',
    minWidth: 412,
    maxWidth: 480,
    paddingLeft: theme.spacing.sm,
  },
  detailColumn: {
    paddingLeft: theme.spacing.md,
    paddingRight: theme.spacing.xl,
  },
});
