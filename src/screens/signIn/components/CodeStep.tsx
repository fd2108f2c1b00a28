import { SECOND } from '@doorpost/domain';
import { useFocusEffect } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useCallback, type FC } from 'react';
import { BackHandler } from 'react-native';
import {
  Body,
  Button,
  Card,
  Divider,
  Field,
  IconTile,
  Row,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { formatDuration } from '../../../text/time';
import type { SentCode } from '../useSignIn';
import { CodeCells } from './CodeCells';

interface Props {
  sent: SentCode;
  error: string | undefined;
  onChange(digits: string): void;
  onComplete(digits: string): void;
  onResend(): void;
  onBack(): void;
}

// A new code replaces the last one, which is usually still on its way.
const RESEND_PAUSE = 30 * SECOND;

export const CodeStep: FC<Props> = ({
  sent,
  error,
  onChange,
  onComplete,
  onResend,
  onBack,
}) => {
  const pause = sent.at + RESEND_PAUSE - useNow(SECOND);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onBack]),
  );

  return (
    <Body>
      <Card>
        <Row
          leading={<IconTile icon={MailCheck} />}
          title="Your code is on its way to"
          detail={sent.email}
        />
        <Divider />
        <Field
          label="Sign-in code"
          hint="It is valid for 10 minutes. If it does not arrive, look in your spam folder."
          error={error}
        >
          <CodeCells
            // A new or a wrong code empties the cells.
            key={`${sent.at}/${sent.wrongTries}`}
            invalid={Boolean(error)}
            onChange={onChange}
            onComplete={onComplete}
          />
        </Field>
      </Card>
      <Button
        small
        look="plain"
        title={
          pause > 0
            ? `Send a new code in ${formatDuration(pause)}`
            : 'Send a new code'
        }
        disabled={pause > 0}
        onPress={onResend}
      />
    </Body>
  );
};
