import { codeRequestSchema, signInSchema } from '@doorpost/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/auth';
import { toFailure } from '../../api/serverApi';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../hooks/useStore';
import { signIn } from '../../redux/session/thunks';
import { firstMessage } from '../../text/words';

export interface SentCode {
  email: string;
  at: number;
  wrongTries: number;
}

interface SignInFlow {
  /** Null while the address is being asked for. */
  sent: SentCode | null;
  code: string;
  setCode(code: string): void;
  busy: boolean;
  error: string | undefined;
  sendCode(typedEmail: string): Promise<void>;
  verify(typedCode: string): Promise<void>;
  changeAddress(): void;
}

export function useSignIn(): SignInFlow {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [requestCode, request] = useRequestCodeMutation();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [sent, setSent] = useState<SentCode | null>(null);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  async function sendCode(typedEmail: string): Promise<void> {
    const input = codeRequestSchema.safeParse({ email: typedEmail });
    if (!input.success) {
      return setError(firstMessage(input.error));
    }
    setError(undefined);
    const answer = await requestCode(input.data.email);
    if (answer.error) {
      return setError(toFailure(answer.error).message);
    }
    setCode('');
    setSent({ email: input.data.email, at: clock.now(), wrongTries: 0 });
  }

  async function verify(typedCode: string): Promise<void> {
    const input = signInSchema.safeParse({
      email: sent?.email,
      code: typedCode,
    });
    if (!input.success) {
      return setError(firstMessage(input.error));
    }
    setError(undefined);
    const answer = await verifyCode(input.data);
    if (!answer.error) {
      return dispatch(signIn(answer.data));
    }
    const failure = toFailure(answer.error);
    if (failure.code === 'no_account') {
      Keyboard.dismiss();
      return navigation.navigate('NoAccount', input.data);
    }
    if (sent && failure.code === 'wrong_code') {
      setCode('');
      setSent({ ...sent, wrongTries: sent.wrongTries + 1 });
    }
    setError(failure.message);
  }

  const changeAddress = useCallback(() => {
    setSent(null);
    setError(undefined);
  }, []);

  return {
    sent,
    code,
    setCode,
    busy: request.isLoading || verification.isLoading,
    error,
    sendCode,
    verify,
    changeAddress,
  };
}
