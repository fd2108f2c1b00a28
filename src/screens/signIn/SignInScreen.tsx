import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type FC } from 'react';
import {
  Body,
  Button,
  Card,
  Header,
  InputField,
  Notice,
  Screen,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectSessionExpired } from '../../redux/session/selectors';
import { CodeStep } from './components/CodeStep';
import { Welcome } from './components/Welcome';
import { useSignIn } from './useSignIn';

/** Both steps share one screen, so that the keyboard can stay up between them. */
export const SignInScreen: FC = () => {
  const { sent, code, setCode, busy, error, sendCode, verify, changeAddress } =
    useSignIn();
  const expired = useAppSelector(selectSessionExpired);
  const [email, setEmail] = useState('');

  const requestCode = (): Promise<void> => sendCode(email);

  if (sent) {
    return (
      <Screen
        dock={
          <Button
            icon={LogIn}
            title="Sign in"
            busy={busy}
            onPress={() => verify(code)}
          />
        }
      >
        <Header
          title="Check your e-mail"
          subtitle="Sign in to Doorpost"
          onBack={changeAddress}
        />
        <CodeStep
          sent={sent}
          error={error}
          onChange={setCode}
          onComplete={verify}
          onResend={requestCode}
          onBack={changeAddress}
        />
      </Screen>
    );
  }
  return (
    <Screen
      dock={
        <Button
          icon={Mail}
          title="Send code"
          busy={busy}
          onPress={requestCode}
        />
      }
    >
      <Body>
        <Welcome />
        {expired && (
          <Notice
            tone="waiting"
            icon={Clock}
            text="You have been signed out. Unsent work is safe on this phone, and is sent once you sign in again."
          />
        )}
        <Card>
          <InputField
            label="E-mail address"
            hint="We send you a six-digit code. New organizations start here too."
            error={error}
            value={email}
            onChangeText={setEmail}
            onSubmitEditing={requestCode}
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        </Card>
      </Body>
    </Screen>
  );
};
