import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type FC } from 'react';
import { SignOutSheet } from './SignOutSheet';
import { IconButton } from './ui';

export const SignOutButton: FC = () => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon={LogOut}
        label="Sign out"
        onPress={() => setAsking(true)}
      />
      <SignOutSheet visible={asking} onClose={() => setAsking(false)} />
    </>
  );
};
