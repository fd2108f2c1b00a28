import type { ReportSummary } from '@doorpost/domain';
import { memo } from 'react';
import { Card, Divider, Fact, Row } from '../../../components/ui';
import { formatMoment } from '../../../text/time';
import { countOf } from '../../../text/words';
import { ThreeColumns } from './ThreeColumns';
import { VerdictPill } from './VerdictPill';

interface Props {
  report: ReportSummary;
  /** The start of the day, so that a card need not render again every minute. */
  today: number;
  selected: boolean;
  onOpen(reportId: string): void;
}

function describeWork({ tasksDone, consumableCount }: ReportSummary): string {
  return tasksDone > 0
    ? countOf(tasksDone, 'task')
    : countOf(consumableCount, 'item used', 'items used');
}

export const ReportCard = memo<Props>(({ report, today, selected, onOpen }) => (
  <Card selected={selected} onPress={() => onOpen(report.id)}>
    <Row
      heading
      lines={2}
      title={report.facilityName}
      detail={report.customerName}
      trailing={<VerdictPill presence={report.presence} />}
    />
    <Divider />
    <ThreeColumns>
      <Fact label="Caretaker" value={report.userName} lines={2} />
      <Fact label="Submitted" value={formatMoment(report.submittedAt, today)} />
      <Fact label="Work" value={describeWork(report)} />
    </ThreeColumns>
  </Card>
));
