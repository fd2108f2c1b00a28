import type { Customer } from '@doorpost/domain';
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

const onlyOneOf = (customers: Customer[]): Customer | undefined =>
  customers.length === 1 ? customers[0] : undefined;

export const CustomerField: FC<Props> = ({ form }) => {
  const customers = useAppSelector(selectCustomers);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'customerId',
  });
  const error = fieldState.error?.message;
  const hasCustomers = customers.length > 0;

  const chooseOnlyCustomer = useEffectEvent(() => {
    const only = onlyOneOf(customers);
    if (only && field.value === '') {
      form.setValue('customerId', only.id, { shouldValidate: true });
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
