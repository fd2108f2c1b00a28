import { useState, type FC } from 'react';
import { Header, Notice, showToast } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { correctFacility } from '../../redux/queue/facilityThunks';
import { selectQueueItem } from '../../redux/queue/selectors';
import type { ScreenProps } from '../../types/routes';
import { FacilityForm } from './components/FacilityForm';
import { FacilityGone } from './components/FacilityGone';
import { SavedPosition } from './components/SavedPosition';
import { NOT_STORED } from '../../text/notStored';

export const CorrectFacilityScreen: FC<ScreenProps<'CorrectFacility'>> = ({
  navigation,
  route,
}) => {
  const dispatch = useAppDispatch();
  const queued = useAppSelector(state =>
    selectQueueItem(state, route.params.facilityId),
  );
  // As it was refused. Once corrected, it may leave the queue before this screen has closed.
  const [item] = useState(queued);

  if (item?.kind !== 'facility') {
    return <FacilityGone />;
  }

  const { facility, syncError } = item;

  const finish = (): void => {
    showToast(
      'Facility corrected',
      'It is sent again, and its reports follow.',
    );
    navigation.goBack();
  };

  return (
    <FacilityForm
      header={
        <Header
          title="Correct facility"
          subtitle={`Tag ${facility.nfcUid}`}
          onBack={navigation.goBack}
        />
      }
      initial={facility}
      saveTitle="Save and retry"
      onSave={fields =>
        dispatch(correctFacility(item, fields)).catch(() => NOT_STORED)
      }
      onSaved={finish}
    >
      {syncError && <Notice text={syncError.message} />}
      <SavedPosition place={facility} />
    </FacilityForm>
  );
};
