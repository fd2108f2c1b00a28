import { useState, type FC } from 'react';
import { showToast } from '../../components/ui';
import { useLeave } from '../../hooks/useLeave';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../types/routes';
import { ConfirmNewTag } from './components/ConfirmNewTag';
import { FacilityGone } from './components/FacilityGone';
import { FreeTagScanner } from './components/FreeTagScanner';
import { selectFacility } from '../../redux/catalog/facilitySelectors';

export const ReplaceTagScreen: FC<ScreenProps<'ReplaceTag'>> = ({
  navigation,
  route,
}) => {
  const facility = useAppSelector(state =>
    selectFacility(state, route.params.facilityId),
  );
  const leave = useLeave();
  const [newUid, setNewUid] = useState<string | null>(null);

  if (!facility) {
    return <FacilityGone />;
  }
  if (!newUid) {
    return (
      <FreeTagScanner
        subtitle={`New tag for ${facility.name}`}
        onRead={({ tagUid }) => setNewUid(tagUid)}
      />
    );
  }

  const finish = (): void => {
    showToast('Tag replaced', facility.name);
    leave();
  };

  return (
    <ConfirmNewTag
      facility={facility}
      newUid={newUid}
      onReplaced={finish}
      onScanAgain={() => setNewUid(null)}
      onClose={navigation.goBack}
    />
  );
};
