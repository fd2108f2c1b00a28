import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTransition, type FC } from 'react';
import { Keyboard } from 'react-native';
import { Button, Notice } from '../../../components/ui';
import { useRuntime } from '../../../hooks/useRuntime';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsAdmin } from '../../../redux/account/selectors';

export const NoCustomers: FC = () => {
  const navigation = useNavigation();
  const { pull } = useRuntime();
  const isAdmin = useAppSelector(selectIsAdmin);
  const [checking, startCheck] = useTransition();
  const advice = isAdmin
    ? 'Add one now: this form waits for you.'
    : 'Ask your administrator to add one.';

  const addCustomer = (): void => {
    Keyboard.dismiss();
    navigation.navigate('CustomerForm');
  };

  return (
    <>
      <Notice
        tone="waiting"
        icon={Briefcase}
        text={`There are no customers yet. ${advice}`}
      />
      {isAdmin ? (
        <Button
          small
          look="tinted"
          icon={Plus}
          title="Add a customer"
          onPress={addCustomer}
        />
      ) : (
        <Button
          small
          look="tinted"
          icon={RefreshCw}
          title="Check again"
          busy={checking}
          onPress={() => startCheck(pull)}
        />
      )}
    </>
  );
};
