import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type FC } from 'react';
import { ConfirmSheet } from './ui';

interface Props {
  /** The form holds something that leaving would lose. */
  unsaved: boolean;
  text?: string;
}

/** Asks before the Back button, Android's back or the iOS swipe leaves a form. */
export const DiscardGuard: FC<Props> = ({
  unsaved,
  text = 'What you have entered has not been saved.',
}) => {
  const navigation = useNavigation();
  const [leave, setLeave] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) => setLeave(data.action));

  return (
    <ConfirmSheet
      visible={leave !== null}
      title="Discard your changes?"
      text={text}
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      onConfirm={() => (leave ? navigation.dispatch(leave) : undefined)}
      onClose={() => setLeave(null)}
    />
  );
};
