import type { ReportSummary } from '@doorpost/domain';
import Signature from 'lucide-react-native/icons/signature';
import type { FC } from 'react';
import { useWindowDimensions } from 'react-native';
import { VacantPane } from '../../../components/VacantPane';
import { ReportView } from './ReportView';

interface Props {
  report: ReportSummary | undefined;
  /** The list is still on its way. */
  loading: boolean;
}

const TWO_COLUMNS_FROM = 1080;

/** The report beside the list, on a tablet. */
export const ReportPane: FC<Props> = ({ report, loading }) => {
  const { width, fontScale } = useWindowDimensions();
  if (loading) {
    return null;
  }
  return report ? (
    <ReportView
      key={report.id}
      reportId={report.id}
      summary={report}
      twoColumns={width / fontScale >= TWO_COLUMNS_FROM}
    />
  ) : (
    <VacantPane
      icon={Signature}
      title="No report is open"
      text="A report’s proof, work and signature appear here."
    />
  );
};
