import { MINUTE, SECOND } from '@doorpost/domain';
import type { FC } from 'react';
import { Row } from '../ui';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../redux/connection/selectors';
import { selectBlockers } from '../../redux/queue/selectors';
import type { QueueItem } from '../../types/queue';
import { DeliveryPill } from './DeliveryPill';
import { describeProgress } from './deliveryText';

interface Props {
  title: string;
  item: QueueItem;
}

export const DeliveryStatus: FC<Props> = ({ title, item }) => {
  const online = useAppSelector(selectIsOnline);
  const blocker = useAppSelector(state => selectBlockers(state).get(item.id));
  const countingDown = online && item.status === 'queued';
  const now = useNow(countingDown ? SECOND : MINUTE);

  return (
    <Row
      heading
      title={title}
      detail={describeProgress(item, { now, online, blocker })}
      trailing={<DeliveryPill status={item.status} />}
    />
  );
};
