import type { TagRead } from '@doorpost/domain';
import { useState, type FC } from 'react';
import { TagScanner } from '../../components/scanner/TagScanner';
import { useDraftValue } from '../../hooks/useDraftValue';
import { useAppDispatch } from '../../hooks/useStore';
import { openDraft, renewDraft } from '../../redux/drafts/thunks';
import type { ScreenProps } from '../../types/routes';
import { OtherTag } from './components/OtherTag';
import { UnknownTag } from './components/UnknownTag';
import { useTagLookup } from '../../components/scanner/useTagLookup';

export const ScanScreen: FC<ScreenProps<'Scan'>> = ({ navigation, route }) => {
  const renewDraftId = route.params?.renewDraftId;
  const dispatch = useAppDispatch();
  const lookUp = useTagLookup();
  const expectedFacility = useDraftValue(
    renewDraftId ?? '',
    draft => draft.facilityName,
  );
  const [unmatched, setUnmatched] = useState<TagRead | null>(null);

  const handleRead = async (tagRead: TagRead): Promise<void> => {
    await lookUp(tagRead);
    // The user may have left during the look-up.
    if (!navigation.isFocused()) {
      return;
    }
    const openedId = !renewDraftId && dispatch(openDraft(tagRead));
    if (openedId) {
      navigation.replace('ReportEditor', { draftId: openedId });
    } else if (renewDraftId && dispatch(renewDraft(renewDraftId, tagRead))) {
      navigation.goBack();
    } else {
      setUnmatched(tagRead);
    }
  };

  const onClose = navigation.goBack;
  const onScanAgain = (): void => setUnmatched(null);

  if (!unmatched) {
    return (
      <TagScanner
        subtitle={expectedFacility ?? 'Start a report'}
        onRead={handleRead}
        onClose={onClose}
      />
    );
  }
  if (expectedFacility) {
    return (
      <OtherTag
        facilityName={expectedFacility}
        onScanAgain={onScanAgain}
        onClose={onClose}
      />
    );
  }
  return (
    <UnknownTag
      tagUid={unmatched.tagUid}
      onRegister={() =>
        navigation.replace('FacilityForm', { tagRead: unmatched })
      }
      onScanAgain={onScanAgain}
      onClose={onClose}
    />
  );
};
