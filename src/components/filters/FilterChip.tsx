import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { Text, Touchable } from '../ui';

interface Props {
  /** What it filters by, such as "Customer". */
  label: string;
  /** What has been chosen, if anything. */
  value?: string;
  onPress(): void;
  onClear(): void;
}

const SLOP = theme.spacing.xs;
const HEIGHT = theme.size.target - 2 * SLOP;

export const FilterChip: FC<Props> = ({ label, value, onPress, onClear }) => (
  <View style={[styles.chip, value ? styles.chosen : null]}>
    <Touchable
      aria-label={
        value ? `${label}: ${value}` : `Filter by ${label.toLowerCase()}`
      }
      hitSlop={SLOP}
      onPress={() => onPress()}
      style={styles.opener}
    >
      <Text
        variant="detail"
        color={value ? 'primary' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={theme.maxTextScale.chrome}
        style={styles.text}
      >
        {value ?? label}
      </Text>
      {value ? null : (
        <View style={styles.chevron}>
          <ChevronDown color={theme.colors.text} size={16} />
        </View>
      )}
    </Touchable>
    {value ? (
      <Touchable
        aria-label={`Clear ${label.toLowerCase()} filter`}
        hitSlop={{ top: SLOP, bottom: SLOP, left: 2 * SLOP, right: SLOP }}
        onPress={() => onClear()}
        style={styles.clear}
      >
        <X color={theme.colors.primary} size={16} />
      </Touchable>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  chip: {
    ...theme.layout.row,
    borderWidth: 1,
    borderColor: theme.colors.surface,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.frost,
  },
  chosen: {
    borderColor: theme.colors.primaryLine,
    backgroundColor: theme.colors.primaryTint,
  },
  opener: {
    ...theme.layout.row,
    minHeight: HEIGHT,
    paddingLeft: theme.spacing.md,
  },
  text: { maxWidth: 180 },
  chevron: { marginLeft: theme.spacing.xs, marginRight: 10 },
  clear: { ...theme.layout.center, width: 36, height: HEIGHT },
});
