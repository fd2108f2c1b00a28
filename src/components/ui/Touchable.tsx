import type { FC } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button by default, which shows that it was pressed. */
export const Touchable: FC<Props> = ({ style, ...props }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
