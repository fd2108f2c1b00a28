import type { FC } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type InputFieldProps = FieldProps &
  Omit<InputProps, 'style' | 'invalid'>;

export const InputField: FC<InputFieldProps> = ({
  label,
  error,
  hint,
  style,
  ...props
}) => (
  <Field label={label} error={error} hint={hint} style={style}>
    <Input
      aria-label={label}
      accessibilityHint={error ?? hint}
      invalid={Boolean(error)}
      {...props}
    />
  </Field>
);
