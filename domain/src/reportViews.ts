import { z } from 'zod';
import { idSchema, timeSchema } from './fields';
import { plannedTaskSchema } from './plannedTask';
import { presenceSchema } from './presence';
import { consumableUseSchema, taskEntrySchema } from './report';
import { signatureSchema } from './signature';

const reportSummarySchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  facilityName: z.string(),
  customerId: idSchema,
  customerName: z.string(),
  userId: idSchema,
  userName: z.string(),
  submittedAt: timeSchema,
  tasksDone: z.number(),
  consumableCount: z.number(),
  presence: presenceSchema,
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

/** Grows whenever the organization's report list changes. */
export const reportRevisionSchema = z.object({ revision: z.number() });
export type ReportRevision = z.infer<typeof reportRevisionSchema>;

export const reportPageSchema = reportRevisionSchema.extend({
  items: z.array(reportSummarySchema),
  nextCursor: z.string().nullable(),
});
export type ReportPage = z.infer<typeof reportPageSchema>;

export const reportDetailSchema = reportSummarySchema.extend({
  facilityAddress: z.string(),
  facilityLatitude: z.number(),
  facilityLongitude: z.number(),
  tagUid: z.string(),
  /** The facility has been bound to another tag since. */
  tagReplaced: z.boolean(),
  tagReadAt: timeSchema,
  startedAt: timeSchema,
  receivedAt: timeSchema,
  deviceLat: z.number().nullable(),
  deviceLng: z.number().nullable(),
  deviceAccuracy: z.number().nullable(),
  entries: z.array(
    taskEntrySchema.extend({ plannedAt: timeSchema.nullable() }),
  ),
  consumables: z.array(consumableUseSchema),
  plannedTasks: z.array(plannedTaskSchema),
  signature: signatureSchema,
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;

export const reportTotalsSchema = reportRevisionSchema.extend({
  reports: z.number(),
  tasksDone: z.number(),
  facilities: z.number(),
});
export type ReportTotals = z.infer<typeof reportTotalsSchema>;

const filterChoiceSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Deleted or deactivated, and still offered for the sake of its reports. */
  retired: z.boolean(),
});
export type FilterChoice = z.infer<typeof filterChoiceSchema>;

export const filterChoicesSchema = z.object({
  customers: z.array(filterChoiceSchema),
  facilities: z.array(filterChoiceSchema.extend({ customerId: idSchema })),
  users: z.array(filterChoiceSchema),
});
export type FilterChoices = z.infer<typeof filterChoicesSchema>;

/** A report as every member may see it: no signature and no position. */
const visitSchema = reportSummarySchema
  .pick({ id: true, userName: true, submittedAt: true })
  .extend({
    entries: z.array(taskEntrySchema),
    consumables: z.array(consumableUseSchema),
  });
export type Visit = z.infer<typeof visitSchema>;

export const visitListSchema = z.object({ items: z.array(visitSchema) });
export type VisitList = z.infer<typeof visitListSchema>;
