import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './fields';

export const coordinatesSchema = z.object({
  latitude: latitudeSchema,
  longitude: longitudeSchema,
});

export const foundAddressSchema = z.object({
  address: z.string(),
  precision: z.enum(['house', 'street', 'town', 'none']),
});
export type FoundAddress = z.infer<typeof foundAddressSchema>;
