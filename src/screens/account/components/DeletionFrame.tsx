import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type FC, type ReactNode } from 'react';
import { OfflineNote } from '../../../components/OfflineNote';
import { Body, Button, Header, Notice, Screen } from '../../../components/ui';
import { UnsentSummary } from '../../../components/queue/UnsentSummary';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectUnsentCount } from '../../../redux/queue/selectors';
import { selectHasUnreadableWork } from '../../../redux/session/selectors';
import { loadWork } from '../../../redux/session/thunks';
import { sendUnsentWork } from '../deleteAccount';

interface Props {
  children: ReactNode;
  buttonTitle: string;
  busy?: boolean;
  onDelete(): void;
}

/** Sends the queue, and holds the deletion back until it is empty: nobody else could send it. */
export const DeletionFrame: FC<Props> = ({
  children,
  buttonTitle,
  busy,
  onDelete,
}) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(selectUnsentCount);
  const hasUnreadableWork = useAppSelector(selectHasUnreadableWork);

  useEffect(() => {
    dispatch(sendUnsentWork());
  }, [dispatch]);

  return (
    <Screen
      dock={
        <Button
          look="danger"
          icon={Trash}
          title={buttonTitle}
          busy={busy}
          disabled={unsent > 0}
          onPress={onDelete}
        />
      }
    >
      <Header
        title="Delete account"
        subtitle="This cannot be undone"
        onBack={navigation.goBack}
      />
      <Body>
        <OfflineNote text="Connect to delete your account." />
        <UnsentSummary detail="Your work is sent first. Then you can delete your account." />
        {hasUnreadableWork && (
          <Notice
            text="Some work on this phone could not be read. Without your account it can never be sent."
            action={{ title: 'Retry', onPress: () => dispatch(loadWork()) }}
          />
        )}
        {children}
      </Body>
    </Screen>
  );
};
