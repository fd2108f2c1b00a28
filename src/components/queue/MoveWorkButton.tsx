import type { TagHolder } from '@doorpost/domain';
import Send from 'lucide-react-native/icons/send';
import { useState, type FC } from 'react';
import { Button, ConfirmSheet, showToast } from '../ui';
import { useAppDispatch } from '../../hooks/useStore';
import { yieldToTagHolder } from '../../redux/queue/facilityThunks';
import { countOf } from '../../text/words';
import type { QueuedFacility } from '../../types/queue';
import { NOT_STORED } from '../../text/notStored';
import { useWaitingWork } from './useWaitingWork';

interface Props {
  item: QueuedFacility;
  holder: TagHolder;
}

export const MoveWorkButton: FC<Props> = ({ item, holder }) => {
  const dispatch = useAppDispatch();
  const { reports, summary } = useWaitingWork(item.id);
  const [asking, setAsking] = useState(false);

  if (!summary) {
    return null;
  }

  const move = async (): Promise<string | void> => {
    try {
      await dispatch(yieldToTagHolder(item, holder));
    } catch {
      return NOT_STORED;
    }
    showToast(`Moved to ${holder.name}`, summary);
  };

  return (
    <>
      <Button
        small
        look="tinted"
        icon={Send}
        title={
          reports > 0
            ? `Send ${countOf(reports, 'report')} there`
            : 'Move the draft there'
        }
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        harmless
        visible={asking}
        title="Use the existing facility?"
        text={`${holder.name} takes over ${summary}. Your own entry, ${item.facility.name}, is removed from this phone.`}
        confirmTitle="Use existing facility"
        onConfirm={move}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
