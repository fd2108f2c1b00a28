import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../../theme';

interface Props {
  first?: boolean;
  last: boolean;
  highlighted: boolean;
  children: ReactNode;
}

/** One row of a card that is cut into rows, so that a long group can be virtualized. */
export const CardSlice: FC<Props> = ({
  first,
  last,
  highlighted,
  children,
}) => (
  <View
    style={[
      styles.slice,
      first && styles.first,
      last && styles.last,
      highlighted && styles.highlighted,
    ]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: theme.spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.frost,
  },
  first: {
    marginTop: theme.spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: theme.radius.card,
    borderBottomRightRadius: theme.radius.card,
  },
  highlighted: { borderColor: theme.colors.primaryLine },
});
