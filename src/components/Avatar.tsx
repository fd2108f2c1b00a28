import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialsOf } from '../text/words';
import { theme } from '../theme';
import { Text } from './ui';

interface Props {
  name: string;
  /** Pale, for someone in the background. */
  tinted?: boolean;
}

export const Avatar: FC<Props> = ({ name, tinted }) => (
  <View aria-hidden style={[styles.avatar, tinted && styles.tinted]}>
    <Text
      variant="action"
      color={tinted ? 'primary' : 'onPrimary'}
      allowFontScaling={false}
    >
      {initialsOf(name)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    ...theme.layout.center,
    width: theme.size.target,
    height: theme.size.target,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.primary,
  },
  tinted: { backgroundColor: theme.colors.primaryTint },
});
