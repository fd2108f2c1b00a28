import type { FC, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above it, and its error or hint below. */
export const Field: FC<FieldProps & { children: ReactNode }> = ({
  label,
  error,
  hint,
  style,
  children,
}) => (
  <View style={[styles.field, style]}>
    <Text variant="label">{label}</Text>
    {children}
    {error ? <FieldError text={error} /> : null}
    {hint && !error ? <Text variant="note">{hint}</Text> : null}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
});
