import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../theme';

/** The rounded bar at the foot of a screen, which holds the tabs or the main action. */
export function useDockStyle(): ViewStyle & { paddingBottom: number } {
  const insets = useSafeAreaInsets();
  return {
    // Content scrolls on behind the rounded corners.
    marginTop: -theme.radius.dock,
    paddingTop: theme.spacing.md,
    paddingBottom: Math.max(insets.bottom, theme.spacing.sm) + theme.spacing.xs,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    borderTopLeftRadius: theme.radius.dock,
    borderTopRightRadius: theme.radius.dock,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.dock,
  };
}
