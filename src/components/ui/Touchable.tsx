import type { FC } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** VoiceOver has no trait for a tab, and would not say that it can be tapped. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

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
