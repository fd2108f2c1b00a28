import { z } from 'zod';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
  timeSchema,
} from './fields';
import { quantitySchema } from './quantity';
import { signatureSchema } from './signature';
import { tagUidSchema } from './tagUid';
import { optionalText, requiredText } from './text';

export const MAX_COMMENT_LENGTH = 500;
export const MAX_CONSUMABLE_NAME_LENGTH = 80;
const MAX_ENTRIES = 500;
const MAX_CONSUMABLES = 100;
const MAX_PLANNED_TASKS = 100;

export const UNITS = ['pcs', 'm', 'l', 'kg', 'h'] as const;
export type Unit = (typeof UNITS)[number];

export const taskEntrySchema = z.object({
  id: idSchema,
  taskDefinitionId: idSchema,
  // Kept as signed, whatever the task is called later.
  groupName: requiredText('the group name', MAX_NAME_LENGTH),
  title: requiredText('the task title', MAX_NAME_LENGTH),
  done: z.boolean(),
  comment: optionalText('the comment', MAX_COMMENT_LENGTH).default(''),
  fromPlannedTaskId: idSchema.nullable().default(null),
});
export type TaskEntry = z.infer<typeof taskEntrySchema>;

export const consumableUseSchema = z.object({
  id: idSchema,
  name: requiredText('the consumable’s name', MAX_CONSUMABLE_NAME_LENGTH),
  quantity: quantitySchema,
  unit: z.enum(UNITS, `Choose one of these units: ${UNITS.join(', ')}.`),
});
export type ConsumableUse = z.infer<typeof consumableUseSchema>;

const newPlanSchema = z.object({
  id: idSchema,
  taskDefinitionId: idSchema,
  note: optionalText('the note', MAX_COMMENT_LENGTH).nullable().default(null),
});

/** What the signer confirms. The phone checks it before it asks for a signature. */
export const reportWorkSchema = z
  .object({
    entries: z
      .array(taskEntrySchema)
      .max(MAX_ENTRIES, `A report holds ${MAX_ENTRIES} tasks at most.`)
      .default([]),
    consumables: z
      .array(consumableUseSchema)
      .max(
        MAX_CONSUMABLES,
        `A report holds ${MAX_CONSUMABLES} consumables at most.`,
      )
      .default([]),
    plannedTasks: z
      .array(newPlanSchema)
      .max(
        MAX_PLANNED_TASKS,
        `A report plans ${MAX_PLANNED_TASKS} tasks at most.`,
      )
      .default([]),
  })
  .refine(
    work =>
      work.entries.some(entry => entry.done) || work.consumables.length > 0,
    'Tick at least one task or add a consumable.',
  );
export type ReportWork = z.infer<typeof reportWorkSchema>;

/** The body of POST /reports. `isTagReadValid` judges its tag read. */
export const signedReportSchema = reportWorkSchema.safeExtend({
  id: idSchema,
  facilityId: idSchema,
  customerId: idSchema,
  userId: idSchema,
  tagUid: tagUidSchema,
  tagReadAt: timeSchema,
  startedAt: timeSchema,
  submittedAt: timeSchema,
  deviceLat: latitudeSchema.nullable().default(null),
  deviceLng: longitudeSchema.nullable().default(null),
  deviceAccuracy: z
    .number()
    .min(0, 'An accuracy cannot be negative.')
    .nullable()
    .default(null),
  signature: signatureSchema,
});
export type SignedReport = z.infer<typeof signedReportSchema>;
