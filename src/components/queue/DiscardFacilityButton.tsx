import Trash from 'lucide-react-native/icons/trash';
import { useState, type FC } from 'react';
import { Button, ConfirmSheet, showToast } from '../ui';
import { useAppDispatch } from '../../hooks/useStore';
import { discardFacility } from '../../redux/queue/facilityThunks';
import type { QueuedFacility } from '../../types/queue';
import { useWaitingWork } from './useWaitingWork';

interface Props {
  item: QueuedFacility;
}

export const DiscardFacilityButton: FC<Props> = ({ item }) => {
  const dispatch = useAppDispatch();
  const { summary } = useWaitingWork(item.id);
  const [asking, setAsking] = useState(false);
  const alongWith = summary && `, along with ${summary}`;

  const discard = async (): Promise<string | void> => {
    try {
      await dispatch(discardFacility(item));
    } catch {
      return 'The facility could not be discarded. Try again.';
    }
    showToast('Facility discarded');
  };

  return (
    <>
      <Button
        small
        look="dangerTinted"
        icon={Trash}
        title="Discard facility"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title="Discard this facility?"
        text={`${item.facility.name} never reached the office. It is removed from this phone${alongWith}.`}
        confirmTitle="Discard"
        onConfirm={discard}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
