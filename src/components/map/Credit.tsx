import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { theme } from '../../theme';
import { textWidth, type Box } from './labelLayout';
import type { Size } from './viewport';

interface Props {
  text: string;
}

const { spacing, type } = theme;

export function creditFootprint(text: string, { width, height }: Size): Box {
  return {
    left: width - textWidth(text) - spacing.sm - spacing.md,
    top: height - type.note.lineHeight,
    right: width,
    bottom: height,
  };
}

export function Credit({ text }: Props): ReactElement {
  // It is part of the picture: grown with the system's text, it would cover the map.
  return (
    <Text allowFontScaling={false} style={styles.credit}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    ...type.note,
    fontSize: type.caption.fontSize,
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingLeft: spacing.sm,
    // Clears the rounded corner of a card.
    paddingRight: spacing.md,
    borderTopLeftRadius: theme.radius.sm,
    color: theme.map.label,
    backgroundColor: theme.map.labelHalo,
  },
});
