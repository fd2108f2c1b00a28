import { useState, type FC } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { theme } from '../../theme';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends SheetProps {
  /** Names what goes. */
  text: string;
  confirmTitle: string;
  cancelTitle?: string;
  /** For a step that loses nothing. */
  harmless?: boolean;
  /** Gives a message if it failed. Otherwise the sheet closes. */
  onConfirm(): Promise<string | void> | void;
}

export const ConfirmSheet: FC<Props> = ({
  visible,
  title,
  text,
  confirmTitle,
  cancelTitle = 'Cancel',
  harmless,
  onConfirm,
  onClose,
}) => {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState('');

  const close = (): void => {
    setFailure('');
    onClose();
  };

  const confirm = async (): Promise<void> => {
    setBusy(true);
    const message = await onConfirm();
    setBusy(false);
    if (message) {
      setFailure(message);
    } else {
      close();
    }
  };

  return (
    <Sheet visible={visible} title={title} onClose={close}>
      <ScrollView alwaysBounceVertical={false} style={styles.text}>
        <Text color="textSecondary">{text}</Text>
      </ScrollView>
      {failure ? <Notice text={failure} /> : null}
      <Button
        title={confirmTitle}
        look={harmless ? 'primary' : 'danger'}
        busy={busy}
        onPress={confirm}
      />
      <Button title={cancelTitle} look="tinted" onPress={close} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  text: { flexGrow: 0, marginBottom: theme.spacing.md },
});
