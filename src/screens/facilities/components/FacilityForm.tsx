import { MAX_NAME_LENGTH, type Coordinates } from '@doorpost/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import {
  useEffect,
  useEffectEvent,
  useState,
  type FC,
  type ReactNode,
} from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { DiscardGuard } from '../../../components/DiscardGuard';
import {
  Body,
  Button,
  Card,
  FormInput,
  Notice,
  Screen,
} from '../../../components/ui';
import { facilityFieldsSchema, type FacilityFields } from '../facilityFields';
import { AddressField } from './AddressField';
import { CustomerField } from './CustomerField';

interface Props {
  header: ReactNode;
  /** Shown above the fields. */
  children: ReactNode;
  initial: FacilityFields;
  /** Where to look up the address. */
  addressAt?: Coordinates;
  /** The pin has been moved, which is as much a change as typing. */
  moved?: boolean;
  saveTitle?: string;
  /** Gives a message if it failed. Null while there is no position to save. */
  onSave: ((fields: FacilityFields) => Promise<string | void>) | null;
  onSaved(): void;
  /** Fills the dock once there is nothing left to save. */
  insteadOfSave?: ReactNode;
}

const NO_POSITION = 'The facility can be saved once its location is captured.';
// The fields say what is missing, but on a small phone they can be out of sight.
const INCOMPLETE = 'The facility needs a name and a customer.';

/** The screen on which a facility is registered, edited or corrected. */
export const FacilityForm: FC<Props> = ({
  header,
  children,
  initial: { name, customerId, address },
  addressAt,
  moved = false,
  saveTitle = 'Save',
  onSave,
  onSaved,
  insteadOfSave,
}) => {
  const form = useForm<FacilityFields>({
    resolver: zodResolver(facilityFieldsSchema),
    defaultValues: { name, customerId, address },
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const [saved, setSaved] = useState(false);

  const save = form.handleSubmit(async fields => {
    if (onSave) {
      const message = await onSave(fields);
      return message ? form.setError('root', { message }) : setSaved(true);
    }
  });

  const submit = (): void => {
    Keyboard.dismiss();
    void save();
  };

  // In an effect, so that the guard holds during a slow save and has let go by now.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) {
      leave();
    }
  }, [saved]);

  const formProblem =
    errors.name || errors.customerId ? INCOMPLETE : errors.root?.message;
  const problem = isSubmitted && !onSave ? NO_POSITION : formProblem;
  const dock = insteadOfSave || (
    <>
      {problem ? <Notice text={problem} /> : null}
      <Button
        icon={Check}
        title={saveTitle}
        busy={isSubmitting || saved}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen dock={dock}>
      {header}
      <Body>
        {children}
        <Card>
          <FormInput
            control={form.control}
            name="name"
            label="Name"
            placeholder="What the building is called"
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <CustomerField form={form} />
          <AddressField form={form} place={addressAt} />
        </Card>
      </Body>
      <DiscardGuard unsaved={(isDirty || moved) && !saved && !insteadOfSave} />
    </Screen>
  );
};
