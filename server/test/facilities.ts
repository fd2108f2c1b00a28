import { randomBytes, randomUUID } from 'node:crypto';

export const aTagUid = () =>
  `04${randomBytes(6).toString('hex').toUpperCase()}`;

/** A valid body for POST /facilities. */
export const aFacility = ({ customer }, overrides = {}) => ({
  id: randomUUID(),
  customerId: customer.id,
  name: 'Harbour House',
  nfcUid: aTagUid(),
  latitude: 53.55,
  longitude: 9.99,
  address: '3 Harbour Road',
  ...overrides,
});
