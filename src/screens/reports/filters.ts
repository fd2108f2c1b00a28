import type {
  FilterChoice,
  FilterChoices,
  ReportFilter,
} from '@doorpost/domain';
import type { Choice } from '../../components/ChoiceSheet';
import type {
  SiteChoices,
  SiteFilters,
} from '../../components/filters/SiteChips';
import { joinDetails } from '../../text/words';
import { daysOf, type Period } from './periods';

/** What the chips are set to. */
export interface Filters extends SiteFilters {
  period?: Period;
  caretaker?: Choice;
}

export function toServerFilter(
  { period, customer, facility, caretaker }: Filters,
  now: number,
  timeZone: string,
): ReportFilter {
  return {
    customerId: customer?.id,
    facilityId: facility?.id,
    userId: caretaker?.id,
    ...(period && daysOf(period, now)),
    timeZone,
  };
}

function retiredLast<Row extends FilterChoice>(rows: Row[]): Row[] {
  return [
    ...rows.filter(row => !row.retired),
    ...rows.filter(row => row.retired),
  ];
}

export function toChipChoices({
  customers,
  facilities,
  users,
}: FilterChoices): SiteChoices & { caretakers: Choice[] } {
  const customerNames = new Map(customers.map(({ id, name }) => [id, name]));
  return {
    customers: retiredLast(customers).map(({ id, name, retired }) => ({
      id,
      title: name,
      detail: retired ? 'Deleted' : undefined,
    })),
    facilities: retiredLast(facilities).map(
      ({ id, name, customerId, retired }) => ({
        id,
        customerId,
        title: name,
        detail: joinDetails(
          customerNames.get(customerId),
          retired && 'Deleted',
        ),
      }),
    ),
    caretakers: retiredLast(users).map(({ id, name, retired }) => ({
      id,
      title: name,
      detail: retired ? 'Deactivated' : undefined,
    })),
  };
}
