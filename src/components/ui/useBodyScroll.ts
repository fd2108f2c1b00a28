import { useContext } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../theme';
import { ColumnStyleContext } from './Column';
import {
  useRevealFocusedField,
  type RevealProps,
} from './useRevealFocusedField';

/** The props of a screen's scrolling body, be it a ScrollView or a FlatList. */
export function useBodyScroll(
  contentStyle?: ViewStyle,
): ScrollViewProps & RevealProps {
  const { bottom } = useSafeAreaInsets();
  const column = useContext(ColumnStyleContext);
  return {
    ...useRevealFocusedField(),
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    contentContainerStyle: {
      ...column,
      flexGrow: 1,
      gap: theme.spacing.md,
      paddingTop: theme.spacing.xs,
      // Clears the dock's overlap, or the home bar on a screen without a dock.
      paddingBottom: Math.max(bottom, theme.radius.dock) + theme.spacing.lg,
      ...contentStyle,
    },
  };
}
