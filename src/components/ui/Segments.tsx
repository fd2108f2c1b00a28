import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { Text } from './Text';
import { TAB_ROLE, Touchable } from './Touchable';

interface Props<Value> {
  /** Tabs switch what is shown. Radios are an answer. */
  kind: 'tab' | 'radio';
  label: string;
  value: Value;
  options: readonly { value: Value; label: string; count?: number }[];
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>({
  kind,
  label,
  value,
  options,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View
      role={kind === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}
    >
      {options.map(option => {
        const chosen = option.value === value;
        const tone = theme.tones[chosen ? 'primary' : 'neutral'];
        const textProps = {
          style: { color: tone.text },
          maxFontSizeMultiplier: theme.maxTextScale.chrome,
        };
        return (
          <Touchable
            key={option.value}
            role={kind === 'tab' ? TAB_ROLE : kind}
            {...(kind === 'tab'
              ? { 'aria-selected': chosen }
              : { 'aria-checked': chosen })}
            hitSlop={{ top: theme.spacing.xs, bottom: theme.spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="value" {...textProps}>
              {option.label}
            </Text>
            {option.count ? (
              <View style={[styles.count, { backgroundColor: tone.fill }]}>
                <Text variant="badge" {...textProps}>
                  {option.count}
                </Text>
              </View>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    ...theme.frosted,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: theme.radius.button,
  },
  segment: {
    ...theme.layout.row,
    flexGrow: 1,
    justifyContent: 'center',
    gap: 3,
    minHeight: 44,
    paddingHorizontal: 2,
    borderRadius: theme.radius.field - 1,
  },
  chosen: {
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.chosen,
  },
  count: {
    ...theme.layout.center,
    minWidth: 20,
    minHeight: 20,
    marginLeft: 2,
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radius.round,
  },
});
