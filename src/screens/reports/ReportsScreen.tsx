import type { ReportSummary } from '@doorpost/domain';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type FC } from 'react';
import {
  Button,
  Header,
  Screen,
  SplitPane,
  useIsTablet,
} from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useRuntime';
import { countOf, joinDetails } from '../../text/words';
import { ExportStatus } from './components/ExportStatus';
import { ReportFilters } from './components/ReportFilters';
import { ReportList } from './components/ReportList';
import { ReportPane } from './components/ReportPane';
import { SortButton } from './components/SortButton';
import { exportFileName } from './exportText';
import { toServerFilter, type Filters } from './filters';
import { NEWEST_FIRST } from './sortings';
import { useExport } from './useExport';
import { useLiveReports } from './useLiveReports';

/** The first report until another is chosen. It stays chosen while new ones arrive above it. */
function useChosenReport(
  reports: ReportSummary[],
): [ReportSummary | undefined, (reportId: string) => void] {
  const [chosenId, choose] = useState<string>();
  const chosen = reports.find(({ id }) => id === chosenId) ?? reports[0];
  if (chosen?.id !== chosenId) {
    choose(chosen?.id);
  }
  return [chosen, choose];
}

export const ReportsScreen: FC = () => {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const now = useNow();
  const { clock } = useServices();
  const [filters, setFilters] = useState<Filters>({});
  const [sorting, setSorting] = useState(NEWEST_FIRST);
  const filterCount = Object.values(filters).filter(Boolean).length;

  const query = {
    ...toServerFilter(filters, now, clock.timeZone()),
    sort: sorting.sort,
    order: sorting.order,
  };
  const list = useLiveReports(query);
  const csv = useExport(query, exportFileName(filters, now));
  const [chosen, choose] = useChosenReport(list.reports);

  const showDetail = useCallback(
    (reportId: string) => navigation.navigate('ReportDetail', { reportId }),
    [navigation],
  );

  return (
    <Screen>
      <SplitPane detail={<ReportPane report={chosen} loading={list.loading} />}>
        <Header large title="Reports">
          <SortButton sorting={sorting} onChange={setSorting} />
          <Button
            small
            icon={Share}
            title="Export"
            busy={csv.bytesReceived !== null}
            disabled={list.reports.length === 0}
            onPress={csv.start}
          />
        </Header>
        <ReportFilters filters={filters} onChange={setFilters} />
        <ExportStatus csv={csv} />
        <ReportList
          // Another query is another list, and starts at its top.
          key={JSON.stringify(query)}
          list={list}
          summary={joinDetails(
            sorting.title,
            filterCount > 0 && countOf(filterCount, 'filter'),
          )}
          chosenId={isTablet ? chosen?.id : undefined}
          onOpen={isTablet ? choose : showDetail}
          onClearFilters={filterCount > 0 ? () => setFilters({}) : undefined}
        />
      </SplitPane>
    </Screen>
  );
};
