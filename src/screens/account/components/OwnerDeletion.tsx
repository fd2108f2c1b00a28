import { accountDeletionSchema } from '@doorpost/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Building from 'lucide-react-native/icons/building-complex';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Users from 'lucide-react-native/icons/users';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { Card, FormInput, IconTile, Row, Text } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useStore';
import { deleteAccount } from '../deleteAccount';
import { DeletionFrame } from './DeletionFrame';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

interface Props {
  organizationName: string;
}

export const OwnerDeletion: FC<Props> = ({ organizationName }) => {
  const dispatch = useAppDispatch();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: { organizationName: '' },
  });

  // The server judges the typed name.
  const submit = handleSubmit(async confirmation => {
    const failure = await dispatch(deleteAccount(confirmation));
    if (failure) {
      setError(
        'organizationName',
        { message: failure.message },
        { shouldFocus: true },
      );
    }
  });

  return (
    <DeletionFrame
      buttonTitle="Delete organization"
      busy={formState.isSubmitting}
      onDelete={submit}
    >
      <Card>
        <Text variant="heading" role="heading">
          The organization goes with you
        </Text>
        <Row
          leading={<IconTile icon={Building} tone="failed" />}
          title={organizationName}
          detail="With its customers, facilities and tasks"
        />
        <Row
          leading={<IconTile icon={FileText} tone="failed" />}
          title="Every report and signature"
          detail="Export first what you have to keep"
        />
        <Row
          leading={<IconTile icon={Users} tone="failed" />}
          title="Everyone’s account"
          detail="With the work that they have not yet sent"
        />
      </Card>
      <Card>
        <Row
          leading={<IconTile icon={CreditCard} tone="waiting" />}
          title="Cancel your subscription too"
          detail="The store goes on charging for it until you cancel it there."
        />
        <ManageSubscriptionButton />
      </Card>
      <Card>
        <FormInput
          control={control}
          name="organizationName"
          label="Organization’s name"
          hint={`Type “${organizationName}” to confirm.`}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
    </DeletionFrame>
  );
};
