import { taskInputSchema } from '@doorpost/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useController, useForm } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { useSaveSetupRowMutation } from '../../api/setup';
import { Body, Card, FormInput, SelectField } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectTaskGroups } from '../../redux/catalog/selectors';
import type { ScreenProps } from '../../types/routes';
import { DeleteRowButton } from './components/DeleteRowButton';
import { SetupForm } from './components/SetupForm';

export const TaskFormScreen: FC<ScreenProps<'TaskForm'>> = ({ route }) => {
  const { groupId, task } = route.params;
  const groups = useAppSelector(selectTaskGroups);
  const [saveRow] = useSaveSetupRowMutation();
  const form = useForm({
    resolver: zodResolver(taskInputSchema),
    defaultValues: {
      id: task?.id ?? uuid(),
      groupId,
      title: task?.title ?? '',
    },
  });
  const groupField = useController({
    control: form.control,
    name: 'groupId',
  }).field;

  return (
    <SetupForm
      title={task ? 'Edit task' : 'New task'}
      subtitle={task?.title}
      form={form}
      save={data => saveRow({ list: 'tasks', id: task?.id, data })}
      confirmation="Task saved"
      headerAction={
        task && (
          <DeleteRowButton
            list="tasks"
            id={task.id}
            name={task.title}
            consequence="New reports no longer offer it. Signed reports and open plans keep it."
            onDeleted={form.reset}
          />
        )
      }
    >
      <Body>
        <Card>
          <FormInput
            control={form.control}
            name="title"
            label="Title"
            hint="What the caretaker ticks off, such as “Test emergency lighting”."
            autoFocus={!task}
            enterKeyHint="done"
          />
          <SelectField
            label="Group"
            value={groupField.value}
            options={groups.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={groupField.onChange}
          />
        </Card>
      </Body>
    </SetupForm>
  );
};
