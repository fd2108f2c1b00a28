import { useMemo, type FC } from 'react';
import type { Choice } from '../ChoiceSheet';
import { ChoiceChip, type ChoiceLoading } from './ChoiceChip';

interface FacilityChoice extends Choice {
  customerId: string;
}

export interface SiteChoices {
  customers: Choice[];
  facilities: FacilityChoice[];
}

export interface SiteFilters {
  customer?: Choice;
  facility?: FacilityChoice;
}

interface Props extends ChoiceLoading {
  choices: SiteChoices;
  filters: SiteFilters;
  onChange(filters: SiteFilters): void;
}

/** The Customer and Facility chips, which never contradict each other. */
export const SiteChips: FC<Props> = ({
  choices: { customers, facilities },
  filters: { customer, facility },
  onChange,
  ...loading
}) => {
  const facilitiesOfCustomer = useMemo(
    () =>
      customer
        ? facilities.filter(({ customerId }) => customerId === customer.id)
        : facilities,
    [customer, facilities],
  );

  const changeCustomer = (next: Choice | undefined): void => {
    const facilityFits = !next || next.id === facility?.customerId;
    onChange({ customer: next, facility: facilityFits ? facility : undefined });
  };

  return (
    <>
      <ChoiceChip
        {...loading}
        label="Customer"
        choices={customers}
        chosen={customer}
        onChange={changeCustomer}
      />
      <ChoiceChip
        {...loading}
        label="Facility"
        choices={facilitiesOfCustomer}
        chosen={facility}
        onChange={next => onChange({ customer, facility: next })}
      />
    </>
  );
};
