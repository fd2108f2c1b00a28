import type { PlannedTask } from '@doorpost/domain';
import type { FC } from 'react';
import { joinDetails } from '../../text/words';
import { Card, Pill, Row, Text } from '../ui';

interface Props {
  plans: PlannedTask[];
}

const STATUS_PILLS = {
  open: { text: 'Open', tone: 'primary' },
  done: { text: 'Done', tone: 'good' },
  cancelled: { text: 'Cancelled', tone: 'neutral' },
} as const;

export const NextVisitCard: FC<Props> = ({ plans }) =>
  plans.length > 0 && (
    <Card>
      <Text variant="heading" role="heading">
        Next visit
      </Text>
      {plans.map(plan => (
        <Row
          key={plan.id}
          title={plan.title}
          detail={joinDetails(plan.groupName, plan.note)}
          trailing={<Pill {...STATUS_PILLS[plan.status]} />}
        />
      ))}
    </Card>
  );
