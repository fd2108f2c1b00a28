import { customerInputSchema } from '@doorpost/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { useSaveSetupRowMutation } from '../../api/setup';
import { Body, Card, FormInput } from '../../components/ui';
import type { ScreenProps } from '../../types/routes';
import { DeleteRowButton } from './components/DeleteRowButton';
import { SetupForm } from './components/SetupForm';

export const CustomerFormScreen: FC<ScreenProps<'CustomerForm'>> = ({
  route,
}) => {
  const customer = route.params?.customer;
  const [saveRow] = useSaveSetupRowMutation();
  const form = useForm({
    resolver: zodResolver(customerInputSchema),
    defaultValues: {
      id: customer?.id ?? uuid(),
      name: customer?.name ?? '',
      contactName: customer?.contactName ?? '',
    },
  });

  return (
    <SetupForm
      title={customer ? 'Edit customer' : 'New customer'}
      subtitle={customer?.name}
      form={form}
      save={data => saveRow({ list: 'customers', id: customer?.id, data })}
      confirmation="Customer saved"
      headerAction={
        customer && (
          <DeleteRowButton
            list="customers"
            id={customer.id}
            name={customer.name}
            consequence="Only a customer without facilities can be deleted. Its reports stay."
            onDeleted={form.reset}
          />
        )
      }
    >
      <Body>
        <Card>
          <FormInput
            control={form.control}
            name="name"
            label="Name"
            hint="As it should appear in reports and in the export."
            autoFocus={!customer}
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('contactName')}
          />
          <FormInput
            control={form.control}
            name="contactName"
            label="Contact (optional)"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </Card>
      </Body>
    </SetupForm>
  );
};
