import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { FC, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountHeader } from '../../components/AccountHeader';
import { CardList } from '../../components/CardList';
import { OfflineNote } from '../../components/OfflineNote';
import { Card, IconTile, Notice, Row, Screen } from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectHasUnreadableWork } from '../../redux/session/selectors';
import { loadWork } from '../../redux/session/thunks';
import { theme } from '../../theme';
import { FirstSteps } from './components/FirstSteps';
import { DraftCard } from './components/DraftCard';
import { ReceiptCard } from './components/ReceiptCard';
import { ScanHero } from './components/ScanHero';
import { UnsentCard } from './components/UnsentCard';
import { WorkHeading } from './components/WorkHeading';
import { selectHomeRows, type HomeRow } from './homeRows';

function renderRow({ item: row }: { item: HomeRow }): ReactElement {
  switch (row.type) {
    case 'draft':
      return <DraftCard draftId={row.id} />;
    case 'unsent':
      return <UnsentCard item={row.item} />;
    case 'receipt':
      return <ReceiptCard receipt={row.receipt} />;
  }
}

const NOTHING_WAITING = (
  <Card>
    <Row
      leading={<IconTile icon={CloudCheck} tone="good" />}
      title="Nothing is waiting to be sent"
      detail="Drafts and unsent reports appear here."
    />
  </Card>
);

export const HomeScreen: FC = () => {
  const dispatch = useAppDispatch();
  const { pull } = useRuntime();
  const rows = useAppSelector(selectHomeRows);
  const hasUnreadableWork = useAppSelector(selectHasUnreadableWork);

  return (
    <Screen>
      <AccountHeader />
      <CardList
        data={rows}
        renderItem={renderRow}
        empty={hasUnreadableWork ? <View /> : NOTHING_WAITING}
        onRefresh={pull}
        ListHeaderComponent={
          <View style={styles.top}>
            <ScanHero />
            <OfflineNote text="Keep working: reports are sent when the signal is back." />
            <FirstSteps />
            <WorkHeading />
            {hasUnreadableWork && (
              <Notice
                text="Some drafts or reports on this phone could not be read. Nothing has been overwritten."
                action={{ title: 'Retry', onPress: () => dispatch(loadWork()) }}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  top: { gap: theme.spacing.md },
});
