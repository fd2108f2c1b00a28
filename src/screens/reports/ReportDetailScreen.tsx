import type { FC } from 'react';
import { Screen } from '../../components/ui';
import type { ScreenProps } from '../../types/routes';
import { ReportView } from './components/ReportView';

export const ReportDetailScreen: FC<ScreenProps<'ReportDetail'>> = ({
  navigation,
  route,
}) => (
  <Screen>
    <ReportView reportId={route.params.reportId} onBack={navigation.goBack} />
  </Screen>
);
