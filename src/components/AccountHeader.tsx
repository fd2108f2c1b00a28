import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { selectOrganization, selectUserName } from '../redux/account/selectors';
import { initialsOf } from '../text/words';
import { Avatar } from './Avatar';
import { SignOutButton } from './SignOutButton';
import { Header, Touchable } from './ui';

/** The greeting, with Sign out and the way to Account. */
export const AccountHeader: FC = () => {
  const navigation = useNavigation();
  const name = useAppSelector(selectUserName);
  const organizationName = useAppSelector(
    state => selectOrganization(state)?.name,
  );
  const [firstName] = name.split(' ');

  return (
    <Header large title={`Hello, ${firstName}`} subtitle={organizationName}>
      <SignOutButton />
      <Touchable
        aria-label={`Account, ${initialsOf(name)}`}
        onPress={() => navigation.navigate('Account')}
      >
        <Avatar name={name} />
      </Touchable>
    </Header>
  );
};
