import { invitationSchema } from '@doorpost/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useInviteMutation } from '../../api/users';
import { Body, Card, FormInput } from '../../components/ui';
import { RoleField } from './components/RoleField';
import { SetupForm } from './components/SetupForm';

export const InviteUserScreen: FC = () => {
  const [invite] = useInviteMutation();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { displayName: '', email: '', role: 'caretaker' as const },
  });
  const role = useController({ control: form.control, name: 'role' }).field;

  return (
    <SetupForm
      title="Invite a user"
      subtitle="They get an e-mail from Doorpost"
      form={form}
      saveTitle="Send invitation"
      save={invite}
      confirmation="Invitation sent"
    >
      <Body>
        <Card>
          <FormInput
            control={form.control}
            name="displayName"
            label="Name"
            hint="It appears on the reports that they write."
            autoFocus
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('email')}
          />
          <FormInput
            control={form.control}
            name="email"
            label="E-mail address"
            hint="They sign in with a code that is sent here."
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <RoleField value={role.value} onChange={role.onChange} />
        </Card>
      </Body>
    </SetupForm>
  );
};
