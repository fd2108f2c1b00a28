import { createContext, useContext, type FC } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { theme } from '../../theme';

export const ColumnStyleContext = createContext<ViewStyle>({
  alignSelf: 'center',
  width: '100%',
  maxWidth: theme.size.column + 2 * theme.spacing.lg,
  paddingHorizontal: theme.spacing.lg,
});

/** Keeps the page margin, and a readable width on tablets. */
export const Column: FC<ViewProps> = ({ style, ...props }) => (
  <View style={[useContext(ColumnStyleContext), style]} {...props} />
);
