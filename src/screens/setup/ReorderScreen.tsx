import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { FC } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { FlatList, StyleSheet } from 'react-native';
import { useReorderMutation } from '../../api/setup';
import { Card, IconButton, Text, useBodyScroll } from '../../components/ui';
import { theme } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { SetupForm } from './components/SetupForm';

/** Buttons rather than dragging, which works neither in gloves nor with a screen reader. */
export const ReorderScreen: FC<ScreenProps<'Reorder'>> = ({ route }) => {
  const { list, title, rows } = route.params;
  const [reorder] = useReorderMutation();
  const form = useForm({ defaultValues: { rows } });
  const { fields, move } = useFieldArray({
    control: form.control,
    name: 'rows',
    keyName: 'key',
  });

  return (
    <SetupForm
      title="Reorder"
      subtitle={title}
      form={form}
      saveTitle="Save order"
      save={ordered => reorder({ list, ids: ordered.rows.map(row => row.id) })}
      confirmation="Order saved"
    >
      <FlatList
        {...useBodyScroll({ gap: theme.spacing.sm })}
        data={fields}
        renderItem={({ item: { name }, index }) => {
          const moveTo = (target: number) => ({
            bare: true,
            color: 'primary' as const,
            disabled: target === index || !fields[target],
            onPress: () => move(index, target),
          });
          return (
            <Card style={styles.row}>
              <Text variant="strong" style={theme.layout.fill}>
                {name}
              </Text>
              <IconButton
                icon={ArrowUpToLine}
                label={`Move ${name} to the top`}
                {...moveTo(0)}
              />
              <IconButton
                icon={ArrowUp}
                label={`Move ${name} up`}
                {...moveTo(index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={`Move ${name} down`}
                {...moveTo(index + 1)}
              />
            </Card>
          );
        }}
      />
    </SetupForm>
  );
};

const styles = StyleSheet.create({
  row: {
    ...theme.layout.row,
    gap: 0,
    paddingVertical: theme.spacing.sm,
    paddingRight: theme.spacing.xs,
  },
});
