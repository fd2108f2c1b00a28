import Check from 'lucide-react-native/icons/check';
import type { FC } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import {
  Body,
  Button,
  Card,
  FormInput,
  Header,
  Notice,
  Screen,
} from '../../components/ui';
import type { ScreenProps } from '../../types/routes';
import { NextSteps } from './components/NextSteps';
import { useSignUp } from './useSignUp';

export const CreateOrganizationScreen: FC<
  ScreenProps<'CreateOrganization'>
> = ({ navigation, route: { params } }) => {
  const { form, needsNewCode, sendingCode, sendNewCode, submit } =
    useSignUp(params);
  const { errors, isDirty, isSubmitting } = form.formState;

  return (
    <Screen
      dock={
        <>
          {errors.root?.message && <Notice text={errors.root.message} />}
          <Button
            icon={Check}
            title="Create organization"
            busy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Header
        title="New organization"
        subtitle={params.email}
        onBack={navigation.goBack}
      />
      <Body>
        <Card>
          <FormInput
            control={form.control}
            name="organizationName"
            label="Organization’s name"
            autoCapitalize="words"
            textContentType="organizationName"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('displayName')}
          />
          <FormInput
            control={form.control}
            name="displayName"
            label="Your name"
            hint="It appears on the reports that you write."
            autoCapitalize="words"
            autoComplete="name"
            enterKeyHint="done"
          />
        </Card>
        {needsNewCode ? (
          <Card>
            <FormInput
              control={form.control}
              name="code"
              label="New code"
              hint="Your first code has expired. Enter the one from the newest e-mail."
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
            />
            <Button
              small
              look="tinted"
              title="Send a new code"
              busy={sendingCode}
              onPress={sendNewCode}
            />
          </Card>
        ) : (
          <NextSteps />
        )}
      </Body>
      <DiscardGuard unsaved={isDirty && !isSubmitting} />
    </Screen>
  );
};
