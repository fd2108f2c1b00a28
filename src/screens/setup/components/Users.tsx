import type { User } from '@doorpost/domain';
import { useNavigation } from '@react-navigation/native';
import UsersIcon from 'lucide-react-native/icons/users';
import type { FC } from 'react';
import { toFailure } from '../../../api/serverApi';
import { useUsersQuery } from '../../../api/users';
import { Avatar } from '../../../components/Avatar';
import { CardList } from '../../../components/CardList';
import { Message } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import {
  selectOrganization,
  selectUser,
} from '../../../redux/account/selectors';
import { countOf, joinDetails, ROLE_NAMES } from '../../../text/words';
import { ListHeading } from './ListHeading';
import { RowCard } from './RowCard';

function standingOf({ active, isOwner, role }: User): string {
  return active
    ? joinDetails(ROLE_NAMES[role], isOwner && 'Account owner')
    : 'Deactivated';
}

export const Users: FC = () => {
  const { navigate } = useNavigation();
  const { data, error, isLoading, refetch } = useUsersQuery();
  const isOwner = useAppSelector(selectUser)?.isOwner;
  const ownerName = useAppSelector(selectOrganization)?.ownerName;
  const users = data?.items ?? [];
  const active = users.filter(user => user.active);
  const summary = joinDetails(
    countOf(active.length, 'active user'),
    !isOwner && `${ownerName} invites new ones`,
  );

  return (
    <CardList
      data={[...active, ...users.filter(user => !user.active)]}
      loading={isLoading}
      failure={error && toFailure(error)}
      onRefresh={refetch}
      ListHeaderComponent={data ? <ListHeading summary={summary} /> : null}
      renderItem={({ item: user }) => (
        <RowCard
          leading={<Avatar name={user.displayName} tinted={!user.active} />}
          title={user.displayName}
          detail={standingOf(user)}
          onPress={() => navigate('UserForm', { user })}
        />
      )}
      empty={
        <Message
          icon={UsersIcon}
          title="No users yet"
          text="The account owner invites them by e-mail."
        />
      }
    />
  );
};
