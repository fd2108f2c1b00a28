import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { DayPickerProps } from '../../src/services/dayPicker';

/** A test picks a day by changing this field's text to YYYY-MM-DD in one go. */
export function FakeDayPicker({
  label,
  value,
  onChange,
}: DayPickerProps): ReactElement {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
