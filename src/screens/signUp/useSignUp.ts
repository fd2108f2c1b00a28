import { signUpSchema, type SignIn, type SignUp } from '@doorpost/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  useRegisterMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from '../../api/auth';
import { toFailure } from '../../api/serverApi';
import { showToast } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useStore';
import { signIn } from '../../redux/session/thunks';

interface SignUpFlow {
  form: UseFormReturn<SignUp>;
  /** The code from the sign-in screen ran out while the form was open. */
  needsNewCode: boolean;
  sendingCode: boolean;
  sendNewCode(): Promise<void>;
  submit(): Promise<void>;
}

export function useSignUp({ email, code }: SignIn): SignUpFlow {
  const dispatch = useAppDispatch();
  const [register] = useRegisterMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode, { isLoading: sendingCode }] = useRequestCodeMutation();
  const [needsNewCode, setNeedsNewCode] = useState(false);
  const form = useForm<SignUp>({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email, code, organizationName: '', displayName: '' },
  });

  async function sendNewCode(): Promise<void> {
    form.setValue('code', '');
    form.clearErrors();
    const { error } = await requestCode(email);
    if (error) {
      form.setError('code', { message: toFailure(error).message });
    } else {
      showToast('New code sent', 'The one before it no longer works.');
    }
  }

  async function signUp(values: SignUp): Promise<void> {
    const registered = await register(values);
    // After a lost reply the account exists already, and the right code signs in to it.
    const exists =
      registered.error && toFailure(registered.error).code === 'email_in_use';
    const answer = exists ? await verifyCode(values) : registered;
    if (!answer.error) {
      Keyboard.dismiss();
      return dispatch(signIn(answer.data));
    }
    const failure = toFailure(answer.error);
    if (failure.code !== 'wrong_code') {
      form.setError('root', { message: failure.message });
    } else if (needsNewCode) {
      form.setError('code', { message: failure.message });
    } else {
      await sendNewCode();
      setNeedsNewCode(true);
    }
  }

  return {
    form,
    needsNewCode,
    sendingCode,
    sendNewCode,
    submit: form.handleSubmit(signUp),
  };
}
