import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps, FC } from 'react';
import { Notice } from '../../../components/ui';
import type { BillingOutcome } from '../../../services/billing';

interface Props {
  outcome: BillingOutcome;
}

type Status = Exclude<BillingOutcome['status'], 'refused'>;

const NOTICES: Record<Status, ComponentProps<typeof Notice>> = {
  active: {
    tone: 'good',
    icon: CircleCheck,
    text: 'Your subscription is active. Doorpost opens as soon as it has synced.',
  },
  cancelled: {
    tone: 'neutral',
    icon: Info,
    text: 'You cancelled. Nothing was charged.',
  },
  inactive: {
    tone: 'neutral',
    icon: Info,
    text: 'This store account has no subscription to restore.',
  },
  pending: {
    tone: 'waiting',
    icon: Clock,
    text: 'Your payment is pending. Doorpost opens as soon as the store confirms it.',
  },
  notReported: {
    tone: 'waiting',
    icon: Clock,
    text: 'Your purchase is not confirmed yet. Doorpost keeps trying, and you will not pay twice.',
  },
  storeUnreachable: {
    text: 'The store could not complete this. Check your connection and store account, then try again.',
  },
};

export const OutcomeNotice: FC<Props> = ({ outcome }) =>
  outcome.status === 'refused' ? (
    <Notice text={outcome.message} />
  ) : (
    <Notice {...NOTICES[outcome.status]} />
  );
