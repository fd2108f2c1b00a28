import { randomUUID } from 'node:crypto';

export const ORGANIZATION = {
  id: randomUUID(),
  name: 'Brightside Facility Services',
  ownerName: 'Olivia Hart',
  entitlementActive: true,
  entitlementCheckedAt: null,
};

const aCaretaker = displayName => ({
  id: randomUUID(),
  orgId: ORGANIZATION.id,
  email: 'caretaker@example.com',
  displayName,
  role: 'caretaker',
  isOwner: false,
  active: true,
});

export const MARA = aCaretaker('Mara Keller');
export const TOMAS = aCaretaker('Tomas Brandt');

export const CUSTOMER = {
  id: randomUUID(),
  name: 'Northgate Housing',
  contactName: null,
  sortOrder: 1,
};
export const GROUP = { id: randomUUID(), name: 'Electrical', sortOrder: 1 };
export const TASK = {
  id: randomUUID(),
  groupId: GROUP.id,
  title: 'Replace stairwell bulbs',
  sortOrder: 1,
};

let tagCount = 0;

export const aFacility = (name, overrides = {}) => ({
  id: randomUUID(),
  customerId: CUSTOMER.id,
  name,
  nfcUid: `04${String(++tagCount).padStart(12, '0')}`,
  latitude: 47.14151,
  longitude: 9.52154,
  address: 'Linden Street 8, Eastfield',
  ...overrides,
});

export const LINDEN = aFacility('Linden Court');
export const HARBOUR = aFacility('Harbour Depot');
