import { CODE_LENGTH } from '@doorpost/domain';
import { useRef, type FC } from 'react';
import { StyleSheet } from 'react-native';
import OtpInput from 'react-native-otp-textinput';
import { theme } from '../../../theme';

interface Props {
  invalid: boolean;
  onChange(digits: string): void;
  /** The last cell was filled, or a whole code was pasted. */
  onComplete(digits: string): void;
}

// Room for a pasted code with the spaces or words that were copied along.
const CELL_CAPACITY = 80;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

export const CodeCells: FC<Props> = ({ invalid, onChange, onComplete }) => {
  const cells = useRef<OtpInput>(null);

  const paste = (text: string): void => {
    const code = digitsOf(text).slice(-CODE_LENGTH);
    if (code.length === CODE_LENGTH) {
      cells.current?.setValue(code, true);
      onComplete(code);
    }
  };

  const handleCellText = (text: string, index: number): void => {
    const code = cells.current?.state.otpText.join('') ?? '';
    if (text.length >= CODE_LENGTH) {
      paste(text);
    } else if (index === CODE_LENGTH - 1 && code.length === CODE_LENGTH) {
      onComplete(code);
    }
  };

  // In place of the library's own key handler, which throws when a cell was skipped.
  const stepBack = (): void => {
    const { focusedInput = 0, otpText = [] } = cells.current?.state ?? {};
    if (!otpText[focusedInput]) {
      cells.current?.inputs[focusedInput - 1]?.focus();
    }
  };

  return (
    <OtpInput
      ref={cells}
      aria-label="Sign-in code"
      inputCount={CODE_LENGTH}
      maxLength={CELL_CAPACITY}
      handleTextChange={onChange}
      handleCellTextChange={handleCellText}
      // The library ignores text that has a space or a dash in it.
      onChange={({ nativeEvent: { text } }) => /\W/.test(text) && paste(text)}
      onKeyPress={({ nativeEvent }) =>
        nativeEvent.key === 'Backspace' && stepBack()
      }
      selectTextOnFocus
      autoFocus
      keyboardType="number-pad"
      autoComplete="one-time-code"
      maxFontSizeMultiplier={theme.maxTextScale.chrome}
      tintColor={theme.colors.primary}
      offTintColor={invalid ? theme.colors.danger : theme.colors.fieldLine}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
    />
  );
};

const styles = StyleSheet.create({
  cells: { gap: 6 },
  cell: {
    ...theme.fieldBox,
    flex: 1,
    width: 0,
    height: 60,
    margin: 0,
    paddingHorizontal: 0,
    borderBottomWidth: 1,
    fontSize: 24,
    fontWeight: 'normal',
  },
});
