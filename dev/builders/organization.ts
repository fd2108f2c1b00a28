import type { Customer, Facility } from '@doorpost/domain';
import { LINDEN_COURT } from '../demo/places';
import {
  addMember,
  registerOwner,
  type BackendUrls,
  type Member,
} from './members';
import {
  addCustomer,
  addFacility,
  addTask,
  addTaskGroup,
  type Task,
} from './setup';

export interface SmallOrganization {
  owner: Member;
  caretaker: Member;
  customer: Customer;
  facility: Facility;
  tasks: Record<'bulbs' | 'lighting' | 'hedge', Task>;
}

const USUAL_NAMES = {
  organization: 'Brightside Facility Services',
  owner: 'Olivia Hart',
  caretaker: 'Mara Keller',
  customer: 'Northgate Housing',
  contact: 'Jonas Weller',
  facility: 'Linden Court',
  address: 'Linden Street 8, Eastfield',
  electrical: 'Electrical',
  bulbs: 'Replace stairwell bulbs',
  lighting: 'Test emergency lighting',
  gardening: 'Gardening',
  hedge: 'Trim the hedge',
};
export type OrganizationNames = typeof USUAL_NAMES;

/** A new, paid organization with just enough in it to write a report. */
export async function createSmallOrganization(
  backend: BackendUrls,
  names: OrganizationNames = USUAL_NAMES,
): Promise<SmallOrganization> {
  const owner = await registerOwner(backend, {
    displayName: names.owner,
    organizationName: names.organization,
  });
  const customer = await addCustomer(owner, names.customer, names.contact);
  const electrical = await addTaskGroup(owner, names.electrical);
  const gardening = await addTaskGroup(owner, names.gardening);
  return {
    owner,
    caretaker: await addMember(owner, { displayName: names.caretaker }),
    customer,
    facility: await addFacility(owner, customer, {
      name: names.facility,
      address: names.address,
      nfcUid: LINDEN_COURT.nfcUid,
    }),
    tasks: {
      bulbs: await addTask(owner, electrical, names.bulbs),
      lighting: await addTask(owner, electrical, names.lighting),
      hedge: await addTask(owner, gardening, names.hedge),
    },
  };
}
