import type { Organization } from '@doorpost/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { FC } from 'react';
import { Card, Pill, Row, Text } from '../../../components/ui';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

interface Props {
  organization: Organization;
  isOwner: boolean;
}

const ACTIVE = <Pill icon={CircleCheck} tone="good" text="Active" />;
const INACTIVE = <Pill icon={LockKeyhole} tone="waiting" text="Not active" />;

export const SubscriptionCard: FC<Props> = ({ organization, isOwner }) => (
  <Card>
    <Row
      heading
      title="Subscription"
      trailing={organization.entitlementActive ? ACTIVE : INACTIVE}
    />
    <Text color="textSecondary">
      {isOwner
        ? 'Payment and cancellation are handled by the store in which you subscribe.'
        : `${organization.ownerName}, the account owner, looks after it.`}
    </Text>
    {isOwner && <ManageSubscriptionButton />}
  </Card>
);
