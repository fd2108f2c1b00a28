import type { FC } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectDrafts } from '../redux/drafts/selectors';
import { selectUnsentCount } from '../redux/queue/selectors';
import { signOut } from '../redux/session/thunks';
import { countOf } from '../text/words';
import { ConfirmSheet } from './ui';

interface Props {
  visible: boolean;
  onClose(): void;
}

function warning(unsent: number, drafts: number): string {
  const work = [
    unsent && countOf(unsent, 'unsent item'),
    drafts && countOf(drafts, 'draft'),
  ]
    .filter(Boolean)
    .join(' and ');
  return work
    ? `You have ${work} on this phone. Nothing is deleted, but nothing reaches the office until you sign in here again.`
    : 'To sign in again you need a connection and a new code by e-mail.';
}

export const SignOutSheet: FC<Props> = ({ visible, onClose }) => {
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(selectUnsentCount);
  const drafts = useAppSelector(state => selectDrafts(state).length);

  return (
    <ConfirmSheet
      visible={visible}
      title="Sign out?"
      text={warning(unsent, drafts)}
      confirmTitle="Sign out now"
      harmless
      onConfirm={() =>
        dispatch(signOut()).catch(
          () => 'This phone could not forget your sign-in. Try again.',
        )
      }
      onClose={onClose}
    />
  );
};
