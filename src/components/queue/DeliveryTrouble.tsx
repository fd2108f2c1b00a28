import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRefusal } from '../../api/failures';
import { Button, Divider, Text } from '../ui';
import { useAppDispatch } from '../../hooks/useStore';
import { retryTapped } from '../../redux/queue/slice';
import { theme } from '../../theme';
import type { QueueItem } from '../../types/queue';
import { RefusedFacilityActions } from './RefusedFacilityActions';
import { describeSyncError } from './deliveryText';
import { SendToTagHolder } from './SendToTagHolder';

interface Props {
  item: QueueItem;
}

/** Why the last attempt failed, and the way on. */
export const DeliveryTrouble: FC<Props> = ({ item }) => {
  const dispatch = useAppDispatch();
  if (!item.syncError) {
    return null;
  }
  const refused = isRefusal(item.syncError);
  return (
    <>
      <Divider />
      {item.kind === 'facility' && refused ? (
        <RefusedFacilityActions item={item} />
      ) : (
        <View style={styles.trouble}>
          <Text variant="note" style={theme.layout.fill}>
            {describeSyncError(item)}
          </Text>
          {item.status === 'failed' && (
            <Button
              small
              look="tinted"
              icon={RefreshCw}
              title="Retry"
              onPress={() => dispatch(retryTapped([item.id]))}
            />
          )}
        </View>
      )}
      {item.kind === 'report' && refused && <SendToTagHolder item={item} />}
    </>
  );
};

const styles = StyleSheet.create({
  trouble: { ...theme.layout.row, gap: theme.spacing.md },
});
