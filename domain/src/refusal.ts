import { z } from 'zod';
import { facilitySchema } from './facility';

/** The body of every 4xx and 5xx. Its message can be shown to a user. */
export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** With `tag_in_use`: the facility that holds the tag. */
  facility: facilitySchema
    .pick({ id: true, name: true, customerId: true })
    .optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
export type TagHolder = NonNullable<RefusalBody['facility']>;
