import { taskGroupInputSchema } from '@doorpost/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { useSaveSetupRowMutation } from '../../api/setup';
import { Body, Card, FormInput } from '../../components/ui';
import type { ScreenProps } from '../../types/routes';
import { DeleteRowButton } from './components/DeleteRowButton';
import { SetupForm } from './components/SetupForm';

export const TaskGroupFormScreen: FC<ScreenProps<'TaskGroupForm'>> = ({
  navigation,
  route,
}) => {
  const group = route.params?.group;
  const [saveRow] = useSaveSetupRowMutation();
  const form = useForm({
    resolver: zodResolver(taskGroupInputSchema),
    defaultValues: { id: group?.id ?? uuid(), name: group?.name ?? '' },
  });

  return (
    <SetupForm
      title={group ? 'Edit task group' : 'New task group'}
      subtitle={group?.name}
      form={form}
      save={data => saveRow({ list: 'task-groups', id: group?.id, data })}
      confirmation="Group saved"
      // A new group needs its tasks next.
      onSaved={({ id }) =>
        group
          ? navigation.goBack()
          : navigation.replace('TaskGroup', { groupId: id })
      }
      headerAction={
        group && (
          <DeleteRowButton
            list="task-groups"
            id={group.id}
            name={group.name}
            consequence="All of its tasks go with it. Signed reports and tasks that are already planned stay as they are."
            onDeleted={form.reset}
            leave={navigation.popToTop}
          />
        )
      }
    >
      <Body>
        <Card>
          <FormInput
            control={form.control}
            name="name"
            label="Name"
            hint="A trade or an area, such as Electrical or Gardening."
            autoFocus={!group}
            enterKeyHint="done"
          />
        </Card>
      </Body>
    </SetupForm>
  );
};
