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

export const FilterChip: FC<Props> = ({ label, value, onPress, onClear }) => (
  <View style={theme.layout.row}>
    <View style={[styles.pill, value ? styles.chosen : null]} />
    <Touchable
      aria-label={
        value ? `${label}: ${value}` : `Filter by ${label.toLowerCase()}`
      }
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
        hitSlop={{ left: theme.spacing.md }}
        onPress={() => onClear()}
        style={styles.clear}
      >
        <X color={theme.colors.primary} size={16} />
      </Touchable>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  // Drawn behind the buttons, and slimmer than they are.
  pill: {
    ...theme.layout.cover,
    marginVertical: theme.spacing.xs,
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
    minHeight: theme.size.target,
    paddingLeft: theme.spacing.md,
  },
  text: { maxWidth: 180 },
  chevron: { marginLeft: 2, marginRight: theme.spacing.sm },
  clear: { ...theme.layout.center, width: 36, height: theme.size.target },
});
