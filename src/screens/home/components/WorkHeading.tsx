import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Pill, Text } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectQueueItems } from '../../../redux/queue/selectors';
import { retryTapped } from '../../../redux/queue/slice';
import { selectHasUnreadableWork } from '../../../redux/session/selectors';
import { theme } from '../../../theme';

export const WorkHeading: FC = () => {
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(selectQueueItems);
  const hasUnreadableWork = useAppSelector(selectHasUnreadableWork);
  const failedIds = unsent
    .filter(item => item.status === 'failed')
    .map(item => item.id);

  return (
    <>
      <View style={styles.heading}>
        <Text variant="heading" role="heading" style={theme.layout.fill}>
          On this phone
        </Text>
        <Pill
          icon={CloudUpload}
          tone={unsent.length > 0 || hasUnreadableWork ? 'waiting' : 'neutral'}
          text={`${unsent.length}${hasUnreadableWork ? ' or more' : ''} unsent`}
        />
      </View>
      {failedIds.length > 1 && (
        <Button
          small
          look="tinted"
          icon={RefreshCw}
          title="Retry all"
          onPress={() => dispatch(retryTapped(failedIds))}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { ...theme.layout.row, marginTop: theme.spacing.sm },
});
