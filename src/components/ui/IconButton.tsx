import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../theme';
import type { Icon } from './icon';
import { Touchable } from './Touchable';

interface Props {
  icon: Icon;
  label: string;
  onPress(): void;
  color?: keyof typeof theme.colors;
  /** Without a tile of its own, for use inside a card. */
  bare?: boolean;
  disabled?: boolean;
}

export const IconButton: FC<Props> = ({
  icon: ButtonIcon,
  label,
  onPress,
  color = 'text',
  bare,
  disabled,
}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={[styles.button, !bare && theme.frosted, disabled && styles.disabled]}
  >
    <ButtonIcon color={theme.colors[color]} size={22} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    ...theme.layout.center,
    width: theme.size.target,
    height: theme.size.target,
    borderRadius: theme.radius.field,
  },
  disabled: { opacity: 0.3 },
});
