import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { FC } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectQueueItems } from '../../redux/queue/selectors';
import { retryTapped } from '../../redux/queue/slice';
import { countOf } from '../../text/words';
import { Button, Card, Divider, IconTile, Row, Text } from '../ui';

interface Props {
  /** What unsent work means on this screen. */
  detail: string;
}

/** The queue in brief, for screens that stand in front of Home. Nothing while it is empty. */
export const UnsentSummary: FC<Props> = ({ detail }) => {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectQueueItems);
  const failure = items.find(item => item.syncError)?.syncError;

  if (items.length === 0) {
    return null;
  }
  return (
    <Card>
      <Row
        leading={<IconTile icon={CloudUpload} tone="waiting" />}
        title={`${countOf(items.length, 'unsent item')} on this phone`}
        detail={detail}
      />
      {failure && (
        <>
          <Divider />
          <Text variant="note">{failure.message}</Text>
          <Button
            small
            look="tinted"
            icon={RefreshCw}
            title="Send now"
            onPress={() => dispatch(retryTapped(items.map(item => item.id)))}
          />
        </>
      )}
    </Card>
  );
};
