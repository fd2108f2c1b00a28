import type { FC } from 'react';
import { Avatar } from '../../../components/Avatar';
import { LegalLinks } from '../../../components/LegalLinks';
import { Card, Row } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectOrganization } from '../../../redux/account/selectors';
import { usePlan } from '../usePlan';
import { CheckAgain } from './CheckAgain';
import { PaywallFrame } from './PaywallFrame';
import { PlanBenefits } from './PlanBenefits';
import { PlanHero } from './PlanHero';

export const AdminPaywall: FC = () => {
  const { plan, failed } = usePlan();
  const ownerName = useAppSelector(selectOrganization)?.ownerName ?? '';

  return (
    <PaywallFrame dock={<CheckAgain />}>
      <Card>
        <Row
          leading={<Avatar name={ownerName} tinted />}
          title={`Ask ${ownerName} to activate the subscription.`}
          detail="Only the account owner can buy it."
        />
      </Card>
      <PlanHero plan={plan} failed={failed} />
      <PlanBenefits />
      <LegalLinks />
    </PaywallFrame>
  );
};
