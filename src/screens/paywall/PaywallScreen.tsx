import { ASK_TO_SUBSCRIBE } from '@doorpost/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { FC } from 'react';
import { Message } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectUser } from '../../redux/account/selectors';
import { AdminPaywall } from './components/AdminPaywall';
import { CheckAgain } from './components/CheckAgain';
import { OwnerPaywall } from './components/OwnerPaywall';
import { PaywallFrame } from './components/PaywallFrame';

export const PaywallScreen: FC = () => {
  const user = useAppSelector(selectUser);

  if (user?.isOwner) {
    return <OwnerPaywall />;
  }
  if (user?.role === 'admin') {
    return <AdminPaywall />;
  }
  return (
    <PaywallFrame dock={<CheckAgain />}>
      <Message
        icon={LockKeyhole}
        tone="waiting"
        title="No active subscription"
        text={ASK_TO_SUBSCRIBE}
      />
    </PaywallFrame>
  );
};
