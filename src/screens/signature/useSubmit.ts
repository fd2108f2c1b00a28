import { signerNameSchema } from '@doorpost/domain';
import { useRef, useState, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmitProblem } from '../../hooks/useSubmitProblem';
import {
  submitDraft,
  type SubmitProblem,
} from '../../redux/drafts/submitDraft';
import { firstMessage } from '../../text/words';
import type { Draft } from '../../types/draft';
import { isSignature } from './strokes';

interface Submit {
  paperRef: RefObject<View | null>;
  submit(): Promise<void>;
  busy: boolean;
  problem: SubmitProblem | null;
  nameError?: string;
  padError?: string;
}

// The fields say what is missing, but under a long report they are out of sight.
const INCOMPLETE: SubmitProblem = {
  message: 'The report needs a name and a signature.',
};

const NOT_CAPTURED: SubmitProblem = {
  message:
    'The signature could not be turned into an image. It is still here, so submit again.',
};

export function useSubmit(draft: Draft, onSubmitted: () => void): Submit {
  const dispatch = useAppDispatch();
  const { signatureCapture } = useServices();
  const paperRef = useRef<View>(null);
  const [problem, setProblem] = useSubmitProblem(draft);
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);

  const badName = signerNameSchema.safeParse(draft.signerName).error;
  const errors = {
    nameError: badName && firstMessage(badName),
    padError: isSignature(draft.strokes)
      ? undefined
      : 'Sign in the box. A dot is not enough.',
  };

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    setTried(true);
    if (errors.nameError || errors.padError || !paperRef.current) {
      return setProblem(INCOMPLETE);
    }
    setBusy(true);
    const png = await signatureCapture
      .toPngBase64(paperRef.current)
      .catch(() => null);
    const found = png ? await dispatch(submitDraft(draft, png)) : NOT_CAPTURED;
    setBusy(false);
    if (found) {
      setProblem(found);
    } else {
      onSubmitted();
    }
  }

  return { paperRef, submit, busy, problem, ...(tried && errors) };
}
