import type { Facility } from '@doorpost/domain';
import { foldText, searchFor } from '../../text/search';

export interface ListedFacility extends Facility {
  customerName: string;
  searchText: string;
  sortKey: string;
}

/** Puts "Block 2" before "Block 10". */
const padNumbers = (text: string): string =>
  text.replace(/\d+/g, digits => digits.padStart(10, '0'));

function toListed(facility: Facility, customerName: string): ListedFacility {
  return {
    ...facility,
    customerName,
    searchText: foldText(
      `${facility.name} ${customerName} ${facility.address}`,
    ),
    sortKey: padNumbers(foldText(facility.name)),
  };
}

// On Android, Intl.Collator and localeCompare call into Java for every comparison.
function bySortKey(a: ListedFacility, b: ListedFacility): number {
  if (a.sortKey === b.sortKey) {
    return 0;
  }
  return a.sortKey < b.sortKey ? -1 : 1;
}

/** Sorted by name, and ready to be searched. */
export function listFacilities(
  facilities: Facility[],
  customersById: ReadonlyMap<string, { name: string }>,
): ListedFacility[] {
  return facilities
    .map(facility =>
      toListed(facility, customersById.get(facility.customerId)?.name ?? ''),
    )
    .sort(bySortKey);
}

export function searchFacilities(
  listed: ListedFacility[],
  query: string,
): ListedFacility[] {
  const matches = searchFor(query);
  return listed.filter(facility => matches(facility.searchText));
}
