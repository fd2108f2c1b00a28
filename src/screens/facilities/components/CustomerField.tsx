import { useEffect, useEffectEvent, type FC } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Field, SelectField } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectCustomers } from '../../../redux/catalog/selectors';
import type { FacilityFields } from '../facilityFields';
import { NoCustomers } from './NoCustomers';

interface Props {
  form: UseFormReturn<FacilityFields>;
}

export const CustomerField: FC<Props> = ({ form }) => {
  const customers = useAppSelector(selectCustomers);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'customerId',
  });
  const error = fieldState.error?.message;
  const hasCustomers = customers.length > 0;
  const isChosen = customers.some(({ id }) => id === field.value);

  // The office can delete the chosen customer while the form is open.
  useEffect(() => {
    if (!isChosen) {
      form.setValue('customerId', '');
    }
  }, [form, isChosen]);

  const chooseOnlyCustomer = useEffectEvent(() => {
    const [first] = customers;
    if (first && customers.length === 1) {
      form.setValue('customerId', first.id, { shouldValidate: true });
    }
  });
  // Not when a deletion leaves just one: that would change the choice unseen.
  useEffect(() => chooseOnlyCustomer(), [hasCustomers]);

  if (!hasCustomers) {
    return (
      <Field label="Customer" error={error}>
        <NoCustomers />
      </Field>
    );
  }
  return (
    <SelectField
      label="Customer"
      placeholder="Choose a customer"
      value={field.value}
      options={customers.map(({ id, name }) => ({ value: id, label: name }))}
      onChange={field.onChange}
      error={error}
    />
  );
};
