import type { Fix, TagRead } from '@doorpost/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState, type FC } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { v4 as uuid } from 'uuid';
import {
  Button,
  Header,
  Notice,
  Pill,
  showToast,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectFacilityByTag } from '../../../redux/catalog/selectors';
import { positionFound } from '../../../redux/drafts/slice';
import { openDraft, POSITION_WINDOW } from '../../../redux/drafts/thunks';
import { registerFacility } from '../../../redux/queue/facilityThunks';
import type { FacilityFields } from '../facilityFields';
import { NOT_STORED } from '../../../text/notStored';
import { usePosition } from '../usePosition';
import { FacilityForm } from './FacilityForm';
import { PositionCard } from './PositionCard';

interface Props {
  tagRead: TagRead;
  onDraftOpened(draftId: string): void;
}

// On a narrower screen the pill would cut off the tag's ID.
const WIDTH_FOR_PILL = 360;

const BLANK: FacilityFields = { name: '', customerId: '', address: '' };

export const NewFacility: FC<Props> = ({ tagRead, onDraftOpened }) => {
  const { tagUid, tagReadAt } = tagRead;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { width, fontScale } = useWindowDimensions();
  // One id for the form's whole life, so that saving twice registers one facility.
  const [id] = useState(() => uuid());
  const holder = useAppSelector(state => selectFacilityByTag(state, tagUid));
  const position = usePosition('searching');
  const { captured } = position;

  const register = (
    fields: FacilityFields,
    { latitude, longitude }: Fix,
  ): Promise<string | void> =>
    dispatch(
      registerFacility({ ...fields, id, nfcUid: tagUid, latitude, longitude }),
    ).catch(() => NOT_STORED);

  const openReport = (): void => {
    Keyboard.dismiss();
    const draftId = dispatch(openDraft(tagRead));
    if (!draftId) {
      return;
    }
    // By now it may be too late for the draft to take a position of its own.
    if (captured && captured.at - Date.parse(tagReadAt) <= POSITION_WINDOW) {
      dispatch(positionFound({ draftId, tagReadAt, fix: captured.fix }));
    }
    onDraftOpened(draftId);
  };

  const finish = (): void => {
    showToast('Facility saved', 'Its first report is open.');
    openReport();
  };

  return (
    <FacilityForm
      header={
        <Header
          title="New facility"
          subtitle={`Tag ${tagUid}`}
          onBack={navigation.goBack}
        >
          {width / fontScale >= WIDTH_FOR_PILL && (
            <Pill icon={Nfc} tone="good" text="Tag read" />
          )}
        </Header>
      }
      initial={BLANK}
      addressAt={captured?.fix}
      onSave={captured && (fields => register(fields, captured.fix))}
      onSaved={finish}
      insteadOfSave={
        holder &&
        holder.id !== id && (
          <>
            <Notice
              text={`This tag has just been registered as ${holder.name}.`}
            />
            <Button
              icon={ArrowRight}
              title="Start a report there"
              onPress={openReport}
            />
          </>
        )
      }
    >
      <PositionCard position={position} />
    </FacilityForm>
  );
};
