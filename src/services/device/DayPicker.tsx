import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { theme } from '../../theme';
import type { DayPickerProps } from '../dayPicker';

export function DeviceDayPicker({
  label,
  value,
  onChange,
}: DayPickerProps): ReactElement {
  const calendar = {
    mode: 'date',
    value: parseISO(value),
    onValueChange: (_event: unknown, day: Date) =>
      onChange(format(day, 'yyyy-MM-dd')),
  } as const;

  // iOS has a control of its own. Android has only the dialog.
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...calendar}
        accessibilityLabel={label}
        accentColor={theme.colors.primary}
        display="compact"
        style={styles.control}
      />
    );
  }

  const shownDay = format(calendar.value, 'd MMM yyyy');
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{ text: shownDay }}
      onPress={() => DateTimePickerAndroid.open(calendar)}
    >
      {({ pressed }) => (
        <Text style={[styles.field, pressed && styles.pressed]}>
          {shownDay}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { alignSelf: 'flex-start', minHeight: theme.size.target },
  field: { ...theme.fieldBox, textAlignVertical: 'center' },
  pressed: { backgroundColor: theme.colors.primaryTint },
});
