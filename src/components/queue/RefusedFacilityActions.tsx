import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { FC } from 'react';
import { Button, Row } from '../ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsDiscardable } from '../../redux/queue/facilityThunks';
import type { QueuedFacility } from '../../types/queue';
import { useWaitingWork } from './useWaitingWork';
import { DiscardFacilityButton } from './DiscardFacilityButton';
import { TagConflictActions } from './TagConflictActions';

interface Props {
  item: QueuedFacility;
}

/** Why the server refused a queued facility, and the ways on. */
export const RefusedFacilityActions: FC<Props> = ({ item }) => {
  const navigation = useNavigation();
  const { summary } = useWaitingWork(item.id);
  const discardable = useAppSelector(state =>
    selectIsDiscardable(state, item.id),
  );
  const holder = item.syncError?.facility;
  const reassurance = summary && `Safe on this phone: ${summary}.`;

  return (
    <>
      {holder ? (
        <TagConflictActions item={item} named={holder} detail={reassurance} />
      ) : (
        <>
          <Row title={item.syncError?.message ?? ''} detail={reassurance} />
          <Button
            small
            look="tinted"
            icon={Pencil}
            title="Correct and retry"
            onPress={() =>
              navigation.navigate('CorrectFacility', { facilityId: item.id })
            }
          />
        </>
      )}
      {discardable && <DiscardFacilityButton item={item} />}
    </>
  );
};
