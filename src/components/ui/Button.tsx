import type { FC } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { theme } from '../../theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: {
    text: 'onPrimary',
    box: {
      backgroundColor: theme.colors.primary,
      boxShadow: theme.shadows.raised,
    },
  },
  tinted: {
    text: 'primary',
    box: {
      backgroundColor: theme.colors.primaryTint,
      borderWidth: 1,
      borderColor: theme.colors.primaryTintLine,
    },
  },
  plain: { text: 'primary', box: {} },
  danger: { text: 'onPrimary', box: { backgroundColor: theme.colors.danger } },
  dangerTinted: {
    text: 'danger',
    box: { backgroundColor: theme.tones.failed.fill },
  },
} as const;

interface Props {
  title: string;
  onPress(): void;
  icon?: Icon;
  look?: keyof typeof LOOKS;
  /** For a button beside other content, not a screen's main action. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the title alone is ambiguous. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button: FC<Props> = ({
  title,
  onPress,
  icon: ButtonIcon,
  look = 'primary',
  small,
  busy,
  disabled,
  label = title,
  style,
}) => {
  const { text, box } = LOOKS[look];
  const color = theme.colors[text];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        small && styles.small,
        box,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && ButtonIcon && (
        <ButtonIcon color={color} size={small ? 18 : 20} />
      )}
      <Text
        variant={small ? 'action' : 'heading'}
        color={text}
        centered
        style={theme.layout.shrink}
      >
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...theme.layout.row,
    justifyContent: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.size.mainTarget,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.button,
  },
  small: { minHeight: theme.size.target },
  disabled: { opacity: 0.45 },
});
