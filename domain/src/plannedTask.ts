import { z } from 'zod';
import { idSchema, timeSchema } from './fields';

export const plannedTaskSchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  taskDefinitionId: idSchema,
  // A plan outlives its task, so it carries the task's names.
  title: z.string(),
  groupName: z.string(),
  note: z.string().nullable(),
  status: z.enum(['open', 'done', 'cancelled']),
  createdInReportId: idSchema,
  closedInReportId: idSchema.nullable(),
  plannedByName: z.string(),
  plannedAt: timeSchema,
});
export type PlannedTask = z.infer<typeof plannedTaskSchema>;

export const planCancellationSchema = z.object({
  status: z.literal(
    'cancelled',
    'A planned task can only be cancelled here. A report marks it done.',
  ),
});
