import type { FC, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { theme } from '../theme';

interface Props {
  children: ReactNode;
}

/** Facts side by side, or one under the other once large text would break their words. */
export const FactRow: FC<Props> = ({ children }) => {
  const fits = useWindowDimensions().fontScale <= theme.maxTextScale.chrome;
  return <View style={fits ? styles.row : styles.stack}>{children}</View>;
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.spacing.sm },
  stack: { gap: theme.spacing.sm },
});
