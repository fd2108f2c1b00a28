import { useNavigation } from '@react-navigation/native';
import type { SerializedError } from '@reduxjs/toolkit';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import { toFailure } from '../../../api/serverApi';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Button, Header, Notice, Screen } from '../../../components/ui';
import type { ApiFailure } from '../../../types/apiFailure';
import { useFinish } from '../useFinish';

type Answer<Saved> =
  | { data: Saved; error?: undefined }
  | { data?: undefined; error: ApiFailure | SerializedError };

interface Props<Values extends FieldValues, Input, Saved> {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  form: UseFormReturn<Values, unknown, Input>;
  saveTitle?: string;
  save(input: Input): Promise<Answer<Saved>>;
  confirmation: string;
  /** Goes back, unless given. */
  onSaved?(saved: Saved): void;
  children: ReactNode;
}

/** A screen that saves a form on the server. If that fails, the typing stays. */
export function SetupForm<Values extends FieldValues, Input, Saved>({
  title,
  subtitle,
  headerAction,
  form,
  saveTitle = 'Save',
  save,
  confirmation,
  onSaved,
  children,
}: Props<Values, Input, Saved>): ReactElement {
  const navigation = useNavigation();
  const finish = useFinish();
  const { errors, isDirty, isSubmitting } = useFormState({
    control: form.control,
  });

  const submit = form.handleSubmit(async input => {
    Keyboard.dismiss();
    const answer = await save(input);
    if (answer.error) {
      return form.setError('root', {
        message: toFailure(answer.error).message,
      });
    }
    await finish(confirmation, onSaved && (() => onSaved(answer.data)));
  });

  return (
    <Screen
      dock={
        <>
          {errors.root?.message && <Notice text={errors.root.message} />}
          <Button
            icon={Check}
            title={saveTitle}
            busy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Header title={title} subtitle={subtitle} onBack={navigation.goBack}>
        {headerAction}
      </Header>
      {children}
      <DiscardGuard unsaved={isDirty && !isSubmitting} />
    </Screen>
  );
}
