import type { FC } from 'react';
import { Screen } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectOrganization, selectUser } from '../../redux/account/selectors';
import { MemberDeletion } from './components/MemberDeletion';
import { OwnerDeletion } from './components/OwnerDeletion';

export const DeleteAccountScreen: FC = () => {
  const user = useAppSelector(selectUser);
  const organization = useAppSelector(selectOrganization);

  if (!user || !organization) {
    return <Screen />;
  }
  return user.isOwner ? (
    <OwnerDeletion organizationName={organization.name} />
  ) : (
    <MemberDeletion email={user.email} organizationName={organization.name} />
  );
};
