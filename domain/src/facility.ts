import { z } from 'zod';
import { SECOND } from './durations';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
} from './fields';
import { tagUidSchema } from './tagUid';
import { optionalText, requiredText } from './text';

export const MAX_ADDRESS_LENGTH = 300;
export const REQUIRED_ACCURACY_METRES = 50;
export const POSITION_WAIT = 15 * SECOND;

export const facilitySchema = z.object({
  id: idSchema,
  customerId: z.guid('Choose a customer.').toLowerCase(),
  name: requiredText('the facility’s name', MAX_NAME_LENGTH),
  nfcUid: tagUidSchema,
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  address: optionalText('the address', MAX_ADDRESS_LENGTH),
});
export type Facility = z.infer<typeof facilitySchema>;

export const newFacilitySchema = facilitySchema.extend({
  address: facilitySchema.shape.address.default(''),
});

export const facilityChangeSchema = facilitySchema.omit({ id: true }).partial();
export type FacilityChange = z.infer<typeof facilityChangeSchema>;
