import { z } from 'zod';
import { organizationSchema, userSchema } from './account';
import { facilitySchema } from './facility';
import { idSchema } from './fields';
import { plannedTaskSchema } from './plannedTask';
import { customerSchema, taskDefinitionSchema, taskGroupSchema } from './setup';

const idsSchema = z.array(idSchema);

export const syncChangesSchema = z.object({
  cursor: z.string(),
  /** The lists are complete, and replace what the phone holds. */
  full: z.boolean(),
  user: userSchema,
  organization: organizationSchema,
  customers: z.array(customerSchema),
  facilities: z.array(facilitySchema),
  taskGroups: z.array(taskGroupSchema),
  tasks: z.array(taskDefinitionSchema),
  /** Open plans only. One that is done or cancelled counts as removed. */
  plannedTasks: z.array(plannedTaskSchema),
  removed: z.object({
    customers: idsSchema,
    facilities: idsSchema,
    taskGroups: idsSchema,
    tasks: idsSchema,
    plannedTasks: idsSchema,
  }),
});
export type SyncChanges = z.infer<typeof syncChangesSchema>;
