import Send from 'lucide-react-native/icons/send';
import type { FC } from 'react';
import { Button, showToast } from '../ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectFacility } from '../../redux/catalog/facilitySelectors';
import { selectFacilityByTag } from '../../redux/catalog/selectors';
import { moveWork } from '../../redux/queue/facilityThunks';
import type { QueuedReport } from '../../types/queue';
import { NOT_STORED } from '../../text/notStored';

interface Props {
  item: QueuedReport;
}

/** A restored backup can lack a report's facility. Once its tag is registered again, the report can go there. */
export const SendToTagHolder: FC<Props> = ({ item: { report } }) => {
  const dispatch = useAppDispatch();
  const holder = useAppSelector(state =>
    selectFacilityByTag(state, report.tagUid),
  );

  const ownFacility = useAppSelector(state =>
    selectFacility(state, report.facilityId),
  );

  if (!holder || ownFacility) {
    return null;
  }
  const move = (): Promise<void> =>
    dispatch(moveWork(report.facilityId, holder)).catch(() =>
      showToast('Not moved', NOT_STORED, 'failed'),
    );

  return (
    <Button
      small
      look="tinted"
      icon={Send}
      title={`Send to ${holder.name}, which has its tag now`}
      onPress={move}
    />
  );
};
