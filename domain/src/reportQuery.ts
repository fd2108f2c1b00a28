import { z } from 'zod';
import { idSchema } from './fields';

const daySchema = z.iso
  .date('Give the day as YYYY-MM-DD.')
  .refine(
    day => day >= '1970' && day < '2200',
    'Choose a day between 1970 and 2199.',
  );

export const reportFilterSchema = z
  .object({
    customerId: idSchema.optional(),
    facilityId: idSchema.optional(),
    userId: idSchema.optional(),
    /** Whole days in `timeZone`, both included. */
    from: daySchema.optional(),
    to: daySchema.optional(),
    timeZone: z.string().max(64).optional(),
  })
  .refine(
    ({ from, to, timeZone }) => timeZone || !(from || to),
    'A date range needs a time zone.',
  )
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    'The first day is after the last day.',
  );
export type ReportFilter = z.infer<typeof reportFilterSchema>;

export const reportQuerySchema = reportFilterSchema
  .safeExtend({
    sort: z.enum(['date', 'customer', 'caretaker']).default('date'),
    order: z.enum(['asc', 'desc']).default('desc'),
    cursor: z.string().max(2000).optional(),
    format: z.literal('csv').optional(),
  })
  .refine(
    ({ format, timeZone }) => timeZone || !format,
    'An export needs a time zone.',
  );
export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type ReportOrder = Pick<ReportQuery, 'sort' | 'order'>;
