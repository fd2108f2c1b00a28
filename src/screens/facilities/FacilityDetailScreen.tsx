import type { FC } from 'react';
import { Screen } from '../../components/ui';
import { useLeave } from '../../hooks/useLeave';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../types/routes';
import { FacilityDetail } from './components/FacilityDetail';
import { FacilityGone } from './components/FacilityGone';
import { selectFacility } from '../../redux/catalog/facilitySelectors';

export const FacilityDetailScreen: FC<ScreenProps<'FacilityDetail'>> = ({
  route,
}) => {
  const facility = useAppSelector(state =>
    selectFacility(state, route.params.facilityId),
  );

  const leave = useLeave();

  if (!facility) {
    return <FacilityGone />;
  }
  return (
    <Screen>
      <FacilityDetail facility={facility} onBack={leave} />
    </Screen>
  );
};
