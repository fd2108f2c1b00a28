import type { TagHolder } from '@doorpost/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { FC } from 'react';
import { Button, Row } from '../ui';
import { useAppDispatch } from '../../hooks/useStore';
import { retryTapped } from '../../redux/queue/slice';
import type { QueuedFacility } from '../../types/queue';
import { useTagConflict, type TagConflict } from './useTagConflict';
import { MoveWorkButton } from './MoveWorkButton';

interface Props {
  item: QueuedFacility;
  /** The facility that had the tag when the server refused this one. */
  named: TagHolder;
  detail: string;
}

const HOLDER_NEWS: Record<TagConflict['holderNow'], string> = {
  hasTag: 'was registered with this tag first.',
  hasOtherTag: 'had this tag, but has a new one now.',
  deleted: 'had this tag, but has been deleted.',
};

/** Two phones have registered one tag, and this one came second. */
export const TagConflictActions: FC<Props> = ({ item, named, detail }) => {
  const dispatch = useAppDispatch();
  const { holder, holderNow } = useTagConflict(item, named);

  return (
    <>
      <Row title={`${holder.name} ${HOLDER_NEWS[holderNow]}`} detail={detail} />
      {holderNow !== 'deleted' && (
        <MoveWorkButton item={item} holder={holder} />
      )}
      {holderNow !== 'hasTag' && (
        <Button
          small
          look="tinted"
          icon={RefreshCw}
          title="Register yours now"
          onPress={() => dispatch(retryTapped([item.id]))}
        />
      )}
    </>
  );
};
