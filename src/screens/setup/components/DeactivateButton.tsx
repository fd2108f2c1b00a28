import type { User } from '@doorpost/domain';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type FC } from 'react';
import { toFailure } from '../../../api/serverApi';
import { useChangeUserMutation } from '../../../api/users';
import { Button, ConfirmSheet } from '../../../components/ui';
import { useFinish } from '../useFinish';

interface Props {
  user: User;
  /** Resets the form, so that leaving it asks no question. */
  onDeactivated(): void;
}

export const DeactivateButton: FC<Props> = ({ user, onDeactivated }) => {
  const [changeUser] = useChangeUserMutation();
  const finish = useFinish();
  const [asking, setAsking] = useState(false);

  const confirm = async (): Promise<string | void> => {
    const { error } = await changeUser({ id: user.id, active: false });
    if (error) {
      return toFailure(error).message;
    }
    onDeactivated();
    await finish('User deactivated');
  };

  return (
    <>
      <Button
        small
        look="dangerTinted"
        icon={UserX}
        title="Deactivate user"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={`Deactivate ${user.displayName}?`}
        text="They are signed out at once, and their reports stay. Work that they have not sent yet stays on their phone, and is sent only if you reactivate them."
        confirmTitle="Deactivate"
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
