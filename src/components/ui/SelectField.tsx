import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { FC, ReactElement } from 'react';
import PickerSelect, { type PickerStyle } from 'react-native-picker-select';
import { theme } from '../../theme';
import { Field, type FieldProps } from './Field';

interface Props<Value extends string> extends FieldProps {
  value: Value | '';
  options: { value: Value; label: string }[];
  onChange(value: Value): void;
  /** Shown while `value` is none of the options. */
  placeholder?: string;
}

const Chevron: FC = () => (
  <ChevronDown color={theme.colors.textSecondary} size={20} />
);

function pickerStyle(invalid: boolean): PickerStyle {
  const box = {
    ...theme.fieldBox,
    paddingRight: 40,
    ...(invalid && { borderColor: theme.colors.danger }),
  };
  return {
    inputIOS: box,
    inputAndroid: box,
    inputWeb: box,
    // Otherwise the text field swallows the tap, and the picker never opens on iOS.
    inputIOSContainer: { pointerEvents: 'none' },
    placeholder: { color: theme.colors.placeholder },
    iconContainer: {
      top: 0,
      bottom: 0,
      right: 14,
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    chevronContainer: { display: 'none' },
    modalViewMiddle: { justifyContent: 'flex-end' },
    done: { color: theme.colors.primary },
  };
}

/** A choice in the platform's own picker. */
export function SelectField<Value extends string>({
  value,
  options,
  onChange,
  placeholder = '',
  ...field
}: Props<Value>): ReactElement {
  const chosen = options.find(option => option.value === value);
  const described = {
    accessibilityLabel: field.label,
    accessibilityValue: { text: chosen?.label ?? placeholder },
  };
  return (
    <Field {...field}>
      <PickerSelect
        value={value}
        items={options.map(option => ({ ...option, key: option.value }))}
        placeholder={placeholder ? { label: placeholder, value: '' } : {}}
        // The picker also calls this whenever its items change.
        onValueChange={(picked: Value) => picked !== value && onChange(picked)}
        useNativeAndroidPickerStyle={false}
        fixAndroidTouchableBug
        Icon={Chevron}
        style={pickerStyle(Boolean(field.error))}
        touchableWrapperProps={{ accessibilityRole: 'combobox', ...described }}
        textInputProps={{ importantForAccessibility: 'no' }}
        pickerProps={{ accessibilityLabel: field.label, prompt: field.label }}
      />
    </Field>
  );
}
