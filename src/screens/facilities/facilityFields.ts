import { facilitySchema } from '@doorpost/domain';
import type { z } from 'zod';

/** What a person enters. The tag and the position come from the phone. */
export const facilityFieldsSchema = facilitySchema.pick({
  name: true,
  customerId: true,
  address: true,
});
export type FacilityFields = z.infer<typeof facilityFieldsSchema>;
