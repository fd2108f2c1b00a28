import { ENTITLEMENT_GRACE } from '@doorpost/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { FC } from 'react';
import { Message } from '../../components/ui';
import { formatDuration } from '../../text/time';
import { CheckAgain } from './components/CheckAgain';
import { PaywallFrame } from './components/PaywallFrame';

const GRACE = formatDuration(ENTITLEMENT_GRACE);

export const ReconnectScreen: FC = () => (
  <PaywallFrame dock={<CheckAgain />}>
    <Message
      icon={CloudOff}
      tone="waiting"
      title="Connect to continue"
      text={`Doorpost has not been able to check the subscription for over ${GRACE}. Your drafts and reports are safe on this phone.`}
    />
  </PaywallFrame>
);
