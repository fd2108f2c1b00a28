import { useFocusEffect } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useCallback, useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/CardList';
import { FilterBar } from '../../components/filters/FilterBar';
import {
  SiteChips,
  type SiteFilters,
} from '../../components/filters/SiteChips';
import { OfflineNote } from '../../components/OfflineNote';
import { Header, Message, Screen, Text } from '../../components/ui';
import { useCatalogStatus } from '../../hooks/useCatalogStatus';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { countOf, joinDetails } from '../../text/words';
import { theme } from '../../theme';
import { CancelTaskSheet } from './components/CancelTaskSheet';
import { OpenTaskCard } from './components/OpenTaskCard';
import {
  filterTasks,
  selectOpenTasks,
  selectSiteChoices,
  type OpenTask,
} from './openTasks';

const NOTHING_PLANNED = (
  <Message
    icon={CalendarCheck}
    tone="good"
    title="No open tasks"
    text="Plan a task under “Next visit” in a report. It waits here until it is done."
  />
);

export const OpenTasksScreen: FC = () => {
  const { pull } = useRuntime();
  const now = useNow();
  const status = useCatalogStatus();
  const choices = useAppSelector(selectSiteChoices);
  const [filters, setFilters] = useState<SiteFilters>({});
  const tasks = filterTasks(useAppSelector(selectOpenTasks), filters);
  const isFiltered = Boolean(filters.customer ?? filters.facility);
  // The task outlasts the question, so that the sheet keeps its words while it fades.
  const [taskToCancel, setTaskToCancel] = useState<OpenTask>();
  const [asking, setAsking] = useState(false);

  useFocusEffect(
    useCallback(() => {
      void pull();
    }, [pull]),
  );

  const askToCancel = (task: OpenTask): void => {
    setTaskToCancel(task);
    setAsking(true);
  };

  return (
    <Screen>
      <Header large title="Open tasks" />
      <FilterBar>
        <SiteChips choices={choices} filters={filters} onChange={setFilters} />
      </FilterBar>
      <CardList
        // Another filter is another list, and starts at its top.
        key={JSON.stringify(filters)}
        {...status}
        data={tasks}
        renderItem={({ item }) => (
          <OpenTaskCard task={item} now={now} onCancel={askToCancel} />
        )}
        empty={NOTHING_PLANNED}
        onClearFilters={isFiltered ? () => setFilters({}) : undefined}
        ListHeaderComponent={
          <View style={styles.top}>
            <OfflineNote text="This list is as of the last sync, and cancelling has to wait." />
            {tasks.length > 0 && (
              <Text variant="detail">
                {joinDetails(
                  countOf(tasks.length, 'open task'),
                  'oldest first',
                )}
              </Text>
            )}
          </View>
        }
      />
      {taskToCancel && (
        <CancelTaskSheet
          visible={asking}
          task={taskToCancel}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  top: { gap: theme.spacing.md },
});
