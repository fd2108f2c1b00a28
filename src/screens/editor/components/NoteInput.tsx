import type { FC } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { Input, Text } from '../../../components/ui';
import { theme } from '../../../theme';

interface Props extends TextInputProps {
  value: string;
  maxLength: number;
}

const COUNT_FROM_SHARE = 0.8;

/** Free text that shows its limit before the typing runs into it. */
export const NoteInput: FC<Props> = ({ value, maxLength, ...props }) => (
  <>
    <Input
      multiline
      value={value}
      maxLength={maxLength}
      style={styles.text}
      {...props}
    />
    {value.length >= maxLength * COUNT_FROM_SHARE && (
      <Text variant="caption" style={styles.count}>
        {value.length} of {maxLength} characters
      </Text>
    )}
  </>
);

const styles = StyleSheet.create({
  text: { fontFamily: theme.type.body.fontFamily },
  count: { alignSelf: 'flex-end', marginTop: theme.spacing.xs },
});
