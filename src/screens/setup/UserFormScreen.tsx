import Crown from 'lucide-react-native/icons/crown';
import type { FC } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useChangeUserMutation } from '../../api/users';
import { Avatar } from '../../components/Avatar';
import { Body, Card, Header, Notice, Row, Screen } from '../../components/ui';
import type { ScreenProps } from '../../types/routes';
import { DeactivateButton } from './components/DeactivateButton';
import { RoleField } from './components/RoleField';
import { SetupForm } from './components/SetupForm';

export const UserFormScreen: FC<ScreenProps<'UserForm'>> = ({
  navigation,
  route,
}) => {
  const { user } = route.params;
  const [changeUser] = useChangeUserMutation();
  const form = useForm({ defaultValues: { role: user.role } });
  const roleField = useController({
    control: form.control,
    name: 'role',
  }).field;

  const identity = (
    <Card>
      <Row
        heading
        leading={<Avatar name={user.displayName} tinted={!user.active} />}
        title={user.displayName}
        detail={user.email}
      />
    </Card>
  );

  if (user.isOwner) {
    return (
      <Screen>
        <Header title="Account owner" onBack={navigation.goBack} />
        <Body>
          {identity}
          <Notice
            tone="primary"
            icon={Crown}
            text="The owner holds the subscription and invites users, and so always stays an active administrator."
          />
        </Body>
      </Screen>
    );
  }

  const action = user.active
    ? { title: 'Edit user', confirmation: 'User saved' }
    : {
        title: 'Deactivated user',
        saveTitle: 'Reactivate',
        confirmation: 'User reactivated',
      };

  return (
    <SetupForm
      {...action}
      form={form}
      save={({ role }) =>
        changeUser({ id: user.id, role, ...(!user.active && { active: true }) })
      }
    >
      <Body>
        {identity}
        <Card>
          <RoleField value={roleField.value} onChange={roleField.onChange} />
        </Card>
        {user.active && (
          <DeactivateButton user={user} onDeactivated={form.reset} />
        )}
      </Body>
    </SetupForm>
  );
};
