import { startOfDay } from 'date-fns/startOfDay';
import FileText from 'lucide-react-native/icons/file-text';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../components/CardList';
import { OfflineNote } from '../../../components/OfflineNote';
import {
  CardPlaceholders,
  Message,
  Notice,
  Text,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { theme } from '../../../theme';
import type { LiveReports } from '../useLiveReports';
import { ReportCard } from './ReportCard';
import { TotalsStrip } from './TotalsStrip';

interface Props {
  list: LiveReports;
  /** How the list is sorted and filtered. */
  summary: string;
  chosenId: string | undefined;
  onOpen(reportId: string): void;
  onClearFilters?(): void;
}

// The card being read stays where it is. Only a list at its very top slides down to show a new one.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 8 };

const NO_REPORTS = (
  <Message
    icon={FileText}
    title="No reports yet"
    text="Scan a facility’s tag on Home to write the first. It appears here seconds after it is signed."
  />
);

const ListTop: FC<Pick<Props, 'list' | 'summary'>> = ({ list, summary }) => (
  <View style={styles.top}>
    <OfflineNote text="New reports appear once you are connected again." />
    <TotalsStrip totals={list.totals} />
    <View style={styles.summary}>
      <Text variant="detail">{summary}</Text>
      {!list.isLive && <Text variant="detail">Reconnecting…</Text>}
    </View>
  </View>
);

const NextPage: FC<Pick<Props, 'list'>> = ({ list }) =>
  list.failure ? (
    <Notice
      tone="neutral"
      text="The next reports could not be loaded."
      action={{ title: 'Retry', onPress: list.loadMore }}
    />
  ) : (
    <CardPlaceholders count={1} />
  );

export const ReportList: FC<Props> = ({
  list,
  summary,
  chosenId,
  onOpen,
  onClearFilters,
}) => {
  const today = startOfDay(useNow()).getTime();
  const hasReports = list.reports.length > 0;
  return (
    <CardList
      aria-label="Report list"
      data={list.reports}
      renderItem={({ item }) => (
        <ReportCard
          report={item}
          today={today}
          selected={item.id === chosenId}
          onOpen={onOpen}
        />
      )}
      loading={list.loading}
      failure={list.failure}
      empty={NO_REPORTS}
      onClearFilters={onClearFilters}
      onRefresh={list.refresh}
      onEndReached={list.loadMore}
      maintainVisibleContentPosition={hasReports ? KEEP_PLACE : undefined}
      ListHeaderComponent={
        hasReports || list.loading ? (
          <ListTop list={list} summary={summary} />
        ) : null
      }
      ListFooterComponent={list.hasMore ? <NextPage list={list} /> : null}
    />
  );
};

const styles = StyleSheet.create({
  top: { gap: theme.spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
  },
});
