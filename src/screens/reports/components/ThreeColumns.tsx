import type { FC, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { theme } from '../../../theme';

interface Props {
  children: [ReactNode, ReactNode, ReactNode];
}

const WIDE = 88;
const NARROW = 54;

/** The grid that lines the cards up with the totals. It wraps before large text breaks a word. */
export const ThreeColumns: FC<Props> = ({
  children: [first, second, third],
}) => {
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, theme.maxTextScale.content);
  const column = (width: number) => [
    styles.column,
    { flexBasis: width * textScale, flexGrow: width },
  ];
  return (
    <View style={styles.columns}>
      <View style={column(WIDE)}>{first}</View>
      <View style={column(WIDE)}>{second}</View>
      <View style={column(NARROW)}>{third}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  column: { flexDirection: 'row' },
});
