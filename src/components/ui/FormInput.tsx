import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { InputField, type InputFieldProps } from './InputField';

interface Props<Values extends FieldValues, Output> extends InputFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An InputField that takes its value and its error from a react-hook-form form. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <InputField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
