import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Header, Screen, Segments } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectUser } from '../../redux/account/selectors';
import { theme } from '../../theme';
import { Customers } from './components/Customers';
import { TaskGroups } from './components/TaskGroups';
import { Users } from './components/Users';

const PARTS = [
  { value: 'customers', label: 'Customers' },
  { value: 'tasks', label: 'Tasks' },
  { value: 'users', label: 'Users' },
] as const;

type Part = (typeof PARTS)[number]['value'];

export const SetupScreen: FC = () => {
  const { navigate } = useNavigation();
  const isOwner = useAppSelector(selectUser)?.isOwner;
  const [part, setPart] = useState<Part>('customers');

  return (
    <Screen>
      <Header large title="Setup">
        {part === 'customers' && (
          <Button
            small
            icon={Plus}
            title="Add customer"
            onPress={() => navigate('CustomerForm')}
          />
        )}
        {part === 'tasks' && (
          <Button
            small
            icon={Plus}
            title="Add group"
            onPress={() => navigate('TaskGroupForm')}
          />
        )}
        {part === 'users' && isOwner && (
          <Button
            small
            icon={UserPlus}
            title="Invite"
            onPress={() => navigate('InviteUser')}
          />
        )}
      </Header>
      <Column style={styles.parts}>
        <Segments
          kind="tab"
          label="Parts of Setup"
          value={part}
          options={PARTS}
          onChange={setPart}
        />
      </Column>
      {part === 'customers' && <Customers />}
      {part === 'tasks' && <TaskGroups />}
      {part === 'users' && <Users />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  parts: { paddingTop: theme.spacing.xs },
});
