import { useCallback, type FC, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useBodyScroll } from '../../../components/ui';
import { useDraftValue } from '../../../hooks/useDraftValue';
import { theme } from '../../../theme';
import type { EditorRow, EditorTab } from '../editorRow';
import { useTaskRows } from '../useTaskRows';
import { AddConsumable } from './AddConsumable';
import { AddPlan } from './AddPlan';
import { ConsumableCard } from './ConsumableCard';
import { EditorTabs } from './EditorTabs';
import { NoTasks } from './NoTasks';
import { PlanCard } from './PlanCard';
import { SectionHeading } from './SectionHeading';
import { TaskRow } from './TaskRow';
import { VisitCard } from './VisitCard';

interface Props {
  draftId: string;
  tab: EditorTab;
  onTab(tab: EditorTab): void;
  showErrors: boolean;
}

const idsOf = (rows: { id: string }[]): string[] => rows.map(row => row.id);

export const EditorList: FC<Props> = ({ draftId, tab, onTab, showErrors }) => {
  const taskRows = useTaskRows(draftId);
  const consumableIds =
    useDraftValue(draftId, draft => idsOf(draft.consumables)) ?? [];
  const planIds = useDraftValue(draftId, draft => idsOf(draft.plans)) ?? [];

  const tabs: Record<
    EditorTab,
    { rows: EditorRow[]; footer: ReactElement | null }
  > = {
    tasks: {
      rows: taskRows,
      footer: taskRows.length === 0 ? <NoTasks /> : null,
    },
    consumables: {
      rows: consumableIds.map(id => ({ type: 'consumable', id })),
      footer: (
        <AddConsumable draftId={draftId} first={consumableIds.length === 0} />
      ),
    },
    nextVisit: {
      rows: planIds.map(id => ({ type: 'plan', id })),
      footer: <AddPlan draftId={draftId} first={planIds.length === 0} />,
    },
  };

  const renderRow = useCallback(
    ({ item: row }: { item: EditorRow }): ReactElement => {
      switch (row.type) {
        case 'section':
          return <SectionHeading draftId={draftId} {...row} />;
        case 'task':
          return <TaskRow draftId={draftId} {...row} />;
        case 'consumable':
          return (
            <ConsumableCard
              draftId={draftId}
              id={row.id}
              showErrors={showErrors}
            />
          );
        case 'plan':
          return <PlanCard draftId={draftId} id={row.id} />;
      }
    },
    [draftId, showErrors],
  );

  return (
    <FlatList
      // No gap, since the rows of a section join up into one card.
      {...useBodyScroll({ gap: 0 })}
      data={tabs[tab].rows}
      keyExtractor={row => row.id}
      renderItem={renderRow}
      initialNumToRender={18}
      // On Android a clipped field loses the keyboard.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <View style={styles.top}>
          <VisitCard draftId={draftId} />
          <EditorTabs draftId={draftId} tab={tab} onChange={onTab} />
        </View>
      }
      ListFooterComponent={tabs[tab].footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
};

const styles = StyleSheet.create({
  top: { gap: theme.spacing.md },
  footer: { flexGrow: 1, marginTop: theme.spacing.md },
});
