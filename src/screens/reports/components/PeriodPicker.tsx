import { useState, type FC } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Field, Text, Touchable } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useRuntime';
import { theme } from '../../../theme';
import {
  daysOf,
  formatDays,
  PRESETS,
  withFirstDay,
  withLastDay,
  type Period,
} from '../periods';

interface Props {
  period: Period | undefined;
  onChoose(period: Period): void;
}

export const PeriodPicker: FC<Props> = ({ period, onChoose }) => {
  const { DayPicker } = useServices();
  const now = useNow();
  const [range, setRange] = useState(daysOf(period ?? 'This month', now));

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.picker}
    >
      <View role="radiogroup" aria-label="Period" style={styles.pairs}>
        {PRESETS.map(preset => {
          const selected = preset === period;
          return (
            <Touchable
              key={preset}
              role="radio"
              aria-checked={selected}
              onPress={() => onChoose(preset)}
              style={[styles.half, styles.preset, selected && styles.selected]}
            >
              <Text variant="strong" color={selected ? 'primary' : 'text'}>
                {preset}
              </Text>
              <Text variant="note">{formatDays(daysOf(preset, now))}</Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="heading" role="heading" style={styles.heading}>
        Custom range
      </Text>
      <View style={styles.pairs}>
        <Field label="First day" style={styles.half}>
          <DayPicker
            label="First day"
            value={range.from}
            onChange={day => setRange(withFirstDay(range, day))}
          />
        </Field>
        <Field label="Last day" style={styles.half}>
          <DayPicker
            label="Last day"
            value={range.to}
            onChange={day => setRange(withLastDay(range, day))}
          />
        </Field>
      </View>
      <Button
        look="tinted"
        title="Show these days"
        onPress={() => onChoose(range)}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  picker: { gap: theme.spacing.md },
  pairs: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  half: { flexBasis: '40%', flexGrow: 1 },
  preset: {
    justifyContent: 'center',
    minHeight: theme.size.mainTarget,
    padding: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colors.fieldLine,
    borderRadius: theme.radius.field,
  },
  selected: {
    borderColor: theme.colors.primary,
    backgroundColor: theme.colors.primaryTint,
  },
  heading: { marginTop: theme.spacing.sm },
});
