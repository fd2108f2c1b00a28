import type { FC } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { theme } from '../../theme';

type Variant = keyof typeof theme.type;

interface Props extends TextProps {
  variant?: Variant;
  /** Small variants are secondary unless this says otherwise. */
  color?: keyof typeof theme.colors;
  centered?: boolean;
}

const SECONDARY: Variant[] = ['detail', 'note', 'caption', 'label'];

export const Text: FC<Props> = ({
  variant = 'body',
  color = SECONDARY.includes(variant) ? 'textSecondary' : 'text',
  centered,
  style,
  ...props
}) => (
  <NativeText
    maxFontSizeMultiplier={theme.maxTextScale.content}
    style={[
      theme.type[variant],
      { color: theme.colors[color] },
      centered && theme.layout.centeredText,
      style,
    ]}
    {...props}
  />
);
