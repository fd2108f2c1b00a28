import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Tone } from '../../theme';
import type { Icon } from './icon';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Icon;
}

export const Pill: FC<Props> = ({ text, tone = 'neutral', icon: PillIcon }) => {
  const { text: color, fill } = theme.tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {PillIcon && <PillIcon color={color} size={14} />}
      <Text
        variant="badge"
        maxFontSizeMultiplier={theme.maxTextScale.chrome}
        style={{ color }}
      >
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    ...theme.layout.row,
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: theme.radius.round,
  },
});
