import type { FC } from 'react';
import { OfflineNote } from '../../components/OfflineNote';
import { Header, showToast } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../types/routes';
import { FacilityForm } from './components/FacilityForm';
import { FacilityGone } from './components/FacilityGone';
import { RetakePosition } from './components/RetakePosition';
import type { FacilityFields } from './facilityFields';
import { selectFacility } from '../../redux/catalog/facilitySelectors';
import { useChangeFacility } from './useChangeFacility';
import { usePosition } from './usePosition';

export const EditFacilityScreen: FC<ScreenProps<'EditFacility'>> = ({
  navigation,
  route,
}) => {
  const { facilityId } = route.params;
  const facility = useAppSelector(state => selectFacility(state, facilityId));
  const change = useChangeFacility(facilityId);
  const position = usePosition('idle');

  if (!facility) {
    return <FacilityGone />;
  }

  const { captured } = position;
  const hasPosition = position.status === 'idle' || captured !== null;
  // A facility that was registered offline may never have got one.
  const placeWithoutAddress = facility.address === '' ? facility : undefined;

  const save = (fields: FacilityFields): Promise<string | undefined> =>
    change({
      ...fields,
      latitude: captured?.fix.latitude,
      longitude: captured?.fix.longitude,
    });

  const finish = (): void => {
    showToast('Facility saved');
    navigation.goBack();
  };

  return (
    <FacilityForm
      header={
        <Header
          title="Edit facility"
          subtitle={facility.name}
          onBack={navigation.goBack}
        />
      }
      initial={facility}
      addressAt={captured?.fix ?? placeWithoutAddress}
      moved={captured !== null}
      onSave={hasPosition ? save : null}
      onSaved={finish}
    >
      <OfflineNote text="Changes can be saved once you are connected again." />
      <RetakePosition saved={facility} position={position} />
    </FacilityForm>
  );
};
