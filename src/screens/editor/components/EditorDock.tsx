import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { FC } from 'react';
import { Keyboard } from 'react-native';
import { SubmitProblemNotice } from '../../../components/report/SubmitProblemNotice';
import { Button, Notice } from '../../../components/ui';
import { useServices } from '../../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useSubmitProblem } from '../../../hooks/useSubmitProblem';
import { checkWork } from '../../../redux/drafts/draftWork';
import {
  selectDraft,
  selectIsDraftUnsaved,
} from '../../../redux/drafts/selectors';
import { checkTagRead } from '../../../redux/drafts/submitDraft';
import { saveDraft } from '../../../redux/drafts/thunks';

interface Props {
  draftId: string;
  onBadConsumable(): void;
}

export const EditorDock: FC<Props> = ({ draftId, onBadConsumable }) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const draft = useAppSelector(state => selectDraft(state, draftId));
  const unsaved = useAppSelector(state => selectIsDraftUnsaved(state, draftId));
  const [problem, setProblem] = useSubmitProblem(draft);

  if (!draft) {
    return null;
  }

  const goToSignature = (): void => {
    Keyboard.dismiss();
    const stale = checkTagRead(draft, clock.now());
    if (stale) {
      return setProblem(stale);
    }
    const work = checkWork(draft);
    if (work.status === 'valid') {
      return navigation.navigate('Signature', { draftId });
    }
    setProblem(work);
    if (work.status === 'badConsumable') {
      onBadConsumable();
    }
  };

  return (
    <>
      {unsaved && (
        <Notice
          text="Your latest changes are not saved. The phone’s storage may be full."
          action={{
            title: 'Retry',
            onPress: () => dispatch(saveDraft(draftId)),
          }}
        />
      )}
      {problem && <SubmitProblemNotice draftId={draftId} problem={problem} />}
      <Button icon={PenLine} title="Sign & submit" onPress={goToSignature} />
    </>
  );
};
