import type { FC, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { theme } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?(): void;
  /** Its detail is open beside the list. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Card: FC<Props> = ({ children, onPress, selected, style }) => {
  const look = [styles.card, selected && styles.selected, style];
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      accessibilityHint={selected ? 'Open beside the list' : undefined}
      style={look}
    >
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
};

const styles = StyleSheet.create({
  card: {
    ...theme.frosted,
    gap: theme.spacing.md,
    padding: theme.spacing.lg,
    borderRadius: theme.radius.card,
  },
  selected: {
    borderWidth: 2,
    borderColor: theme.colors.primary,
    padding: theme.spacing.lg - 1,
  },
});
