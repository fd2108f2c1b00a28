import { useState, type FC, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { theme } from '../../theme';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export const Input: FC<InputProps> = ({
  invalid,
  style,
  onFocus,
  onBlur,
  ...props
}) => {
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={theme.colors.placeholder}
      cursorColor={theme.colors.primary}
      maxFontSizeMultiplier={theme.maxTextScale.content}
      disableFullscreenUI
      onFocus={event => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        theme.fieldBox,
        props.multiline && styles.multiline,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  multiline: {
    minHeight: 72,
    maxHeight: 140,
    paddingTop: theme.spacing.md,
    textAlignVertical: 'top',
  },
  focused: { borderColor: theme.colors.primary },
  invalid: { borderColor: theme.colors.danger },
});
