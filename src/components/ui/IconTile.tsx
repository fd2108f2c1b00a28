import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Tone } from '../../theme';
import type { Icon } from './icon';

interface Props {
  icon: Icon;
  tone?: Tone;
  large?: boolean;
}

export const IconTile: FC<Props> = ({
  icon: TileIcon,
  tone = 'primary',
  large,
}) => {
  const { text, fill } = theme.tones[tone];
  return (
    <View
      style={[styles.tile, large && styles.large, { backgroundColor: fill }]}
    >
      <TileIcon color={text} size={large ? 34 : 20} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { ...theme.layout.center, width: 40, height: 40, borderRadius: 12 },
  large: { width: 72, height: 72, borderRadius: theme.radius.card },
});
