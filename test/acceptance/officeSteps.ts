import { screen, waitFor, within } from '@testing-library/react-native';
import {
  addCustomer,
  addFacility,
  addMember,
  addReport,
  anOrganization,
  aPhoneOf,
  see,
  tap,
  type,
} from '../support';

/**
 * Two customers and two caretakers, with a report at each of three facilities:
 *
 *   20 Feb 2021  Harbour Depot   Eastfield Logistics  Mara Keller
 *   10 Mar 2021  Orchard House   Northgate Housing    Aylin Demir
 *   12 Mar 2021  Linden Court    Northgate Housing    Mara Keller
 */
export async function aBusyOrganization() {
  const org = await anOrganization();
  const { owner, caretaker: mara, customer, facility: linden } = org;
  const { bulbs, lighting, hedge } = org.tasks;
  const aylin = await addMember(owner, { displayName: 'Aylin Demir' });
  const logistics = await addCustomer(owner, 'Eastfield Logistics');
  const depot = await addFacility(owner, logistics, { name: 'Harbour Depot' });
  const orchard = await addFacility(owner, customer, { name: 'Orchard House' });

  await addReport(mara, depot, {
    submittedAt: '2021-02-20T12:00',
    tasks: [hedge],
    plans: [lighting],
  });
  await addReport(aylin, orchard, {
    submittedAt: '2021-03-10T12:00',
    tasks: [lighting],
    plans: [bulbs],
  });
  await addReport(mara, linden, {
    submittedAt: '2021-03-12T09:47',
    tasks: [{ ...bulbs, comment: 'Second floor, "B" side' }, lighting],
    consumables: [{ name: 'Bulb', quantity: 3, unit: 'pcs' }],
    plans: [{ ...hedge, note: 'By the bins' }],
  });
  return { ...org, aylin, depot };
}

export const seeTotal = total => screen.findByRole('group', { name: total });

/** The owner's phone, on Reports, with the list and its totals loaded. */
export async function openReports({ owner }, options = {}) {
  const phone = await aPhoneOf(owner, options);
  await tap('Reports');
  await seeTotal(/^\d+ reports?$/);
  await see('Work');
  return phone;
}

/** Opens a chip's or the sort button's sheet, and picks from it. */
export async function choose(opener, choice) {
  await tap(opener);
  await tap(choice);
}

export async function chooseDays(first, last) {
  await tap('Filter by date');
  await type('First day', first);
  await type('Last day', last);
  await tap('Show these days');
}

export const reportCards = () =>
  screen.queryAllByRole('button', { name: 'Submitted' });

const firstLineOf = card => within(card).getAllByText(/./)[0].props.children;

/** Waits until the cards are those of these facilities, in this order. */
export const untilListed = (...facilityNames) =>
  waitFor(() => expect(reportCards().map(firstLineOf)).toEqual(facilityNames));

export const requestsTo = (phone, start) =>
  phone.link.requests.filter(request => request.startsWith(start));
