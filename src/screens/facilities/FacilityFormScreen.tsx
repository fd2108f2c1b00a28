import { useState, type FC } from 'react';
import type { ScreenProps } from '../../types/routes';
import { FreeTagScanner } from './components/FreeTagScanner';
import { NewFacility } from './components/NewFacility';

export const FacilityFormScreen: FC<ScreenProps<'FacilityForm'>> = ({
  navigation,
  route,
}) => {
  const [tagRead, setTagRead] = useState(route.params?.tagRead);

  if (!tagRead) {
    return <FreeTagScanner subtitle="New facility" onRead={setTagRead} />;
  }
  return (
    <NewFacility
      tagRead={tagRead}
      onDraftOpened={draftId => navigation.replace('ReportEditor', { draftId })}
    />
  );
};
