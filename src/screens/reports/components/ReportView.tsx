import type { ReportSummary } from '@doorpost/domain';
import FileX from 'lucide-react-native/icons/file-x';
import type { FC } from 'react';
import { useReportQuery } from '../../../api/reports';
import { toFailure } from '../../../api/serverApi';
import { LoadFailure } from '../../../components/LoadFailure';
import {
  Body,
  CardPlaceholders,
  Header,
  Message,
} from '../../../components/ui';
import { formatDate } from '../../../text/time';
import { joinDetails } from '../../../text/words';
import type { ApiFailure } from '../../../types/apiFailure';
import { DeleteReportButton } from './DeleteReportButton';
import { ReportContent } from './ReportContent';

interface NotLoadedProps {
  failure: ApiFailure | null;
  onRetry(): void;
}

const NotLoaded: FC<NotLoadedProps> = ({ failure, onRetry }) => {
  if (!failure) {
    return <CardPlaceholders count={3} />;
  }
  return failure.code === 'not_found' ? (
    <Message
      icon={FileX}
      tone="neutral"
      title="This report has been deleted"
      text="An administrator removed it a moment ago."
    />
  ) : (
    <LoadFailure failure={failure} onRetry={onRetry} />
  );
};

interface Props {
  reportId: string;
  /** Fills the header while the rest is loading. */
  summary?: ReportSummary;
  twoColumns?: boolean;
  /** On a screen of its own: the way back, which deleting the report also takes. */
  onBack?(): void;
}

/** A whole report under its header, for the tablet's pane and for the phone's screen. */
export const ReportView: FC<Props> = ({
  reportId,
  summary,
  twoColumns,
  onBack,
}) => {
  const query = useReportQuery(reportId);
  const failure = query.isError ? toFailure(query.error) : null;
  // The cache still holds a report that a colleague has deleted.
  const report = failure?.code === 'not_found' ? undefined : query.currentData;
  const known = summary ?? report;
  return (
    <>
      <Header
        title={known?.facilityName ?? 'Report'}
        subtitle={
          known &&
          joinDetails(known.customerName, formatDate(known.submittedAt))
        }
        onBack={onBack}
      >
        {report && <DeleteReportButton report={report} onDeleted={onBack} />}
      </Header>
      <Body tabIndex={0}>
        {report ? (
          <ReportContent report={report} twoColumns={twoColumns} />
        ) : (
          <NotLoaded failure={failure} onRetry={query.refetch} />
        )}
      </Body>
    </>
  );
};
