import type { Facility } from '@doorpost/domain';
import type { FC } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { serverApi } from '../../../api/serverApi';
import { Body, Card, Header } from '../../../components/ui';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { useRuntime } from '../../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectIsAdmin } from '../../../redux/account/selectors';
import { selectCustomersById } from '../../../redux/catalog/selectors';
import { selectQueueItem } from '../../../redux/queue/selectors';
import { theme } from '../../../theme';
import { DeliveryStatus } from '../../../components/queue/DeliveryStatus';
import { DeliveryTrouble } from '../../../components/queue/DeliveryTrouble';
import { DeleteFacilityButton } from './DeleteFacilityButton';
import { PlaceCard } from './PlaceCard';
import { PlansCard } from './PlansCard';
import { VisitsCard } from './VisitsCard';

interface Props {
  facility: Facility;
  /** Given where the detail is a screen of its own. */
  onBack?(): void;
}

const COLUMN_WIDTH = 300;

export const FacilityDetail: FC<Props> = ({ facility, onBack }) => {
  const dispatch = useAppDispatch();
  const { pull } = useRuntime();
  const customer = useAppSelector(selectCustomersById).get(facility.customerId);
  const unsent = useAppSelector(state => selectQueueItem(state, facility.id));
  const editable = useAppSelector(selectIsAdmin) && !unsent;
  const { fontScale } = useWindowDimensions();
  const column = [styles.column, { flexBasis: COLUMN_WIDTH * fontScale }];
  const refreshControl = usePullToRefresh(() => {
    dispatch(serverApi.util.invalidateTags(['Reports']));
    return pull();
  });

  return (
    <>
      <Header title={facility.name} subtitle={customer?.name} onBack={onBack}>
        {editable && (
          <DeleteFacilityButton facility={facility} onDeleted={onBack} />
        )}
      </Header>
      <Body refreshControl={refreshControl} tabIndex={0}>
        {unsent && (
          <Card>
            <DeliveryStatus title="Not sent yet" item={unsent} />
            <DeliveryTrouble item={unsent} />
          </Card>
        )}
        <View style={styles.columns}>
          <View style={column}>
            <PlaceCard
              facility={facility}
              customer={customer}
              editable={editable}
            />
            <PlansCard facilityId={facility.id} />
          </View>
          <View style={column}>
            <VisitsCard facilityId={facility.id} onServer={!unsent} />
          </View>
        </View>
      </Body>
    </>
  );
};

const styles = StyleSheet.create({
  // Side by side where both fit, and otherwise one under the other.
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.md },
  column: { flexGrow: 1, flexShrink: 1, gap: theme.spacing.md },
});
