import type { FC } from 'react';
import { Screen } from '../../components/ui';
import { useLeave } from '../../hooks/useLeave';
import type { ScreenProps } from '../../types/routes';
import { ReportView } from './components/ReportView';

export const ReportDetailScreen: FC<ScreenProps<'ReportDetail'>> = ({
  route,
}) => (
  <Screen>
    <ReportView reportId={route.params.reportId} onBack={useLeave()} />
  </Screen>
);
