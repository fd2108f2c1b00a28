import { z } from 'zod';
import { idSchema, MAX_NAME_LENGTH } from './fields';
import { optionalText, requiredText } from './text';

// With an id of the client's own, saving again after a lost reply makes no second row.
const rowInputSchema = z.object({ id: idSchema.optional() });

export const customerInputSchema = rowInputSchema.extend({
  name: requiredText('the customer’s name', MAX_NAME_LENGTH),
  contactName: optionalText('the contact’s name', MAX_NAME_LENGTH).nullish(),
});
export type CustomerInput = z.infer<typeof customerInputSchema>;

export const customerSchema = z.object({
  id: idSchema,
  name: z.string(),
  contactName: z.string().nullable(),
  sortOrder: z.number(),
});
export type Customer = z.infer<typeof customerSchema>;

export const taskGroupInputSchema = rowInputSchema.extend({
  name: requiredText('the group’s name', MAX_NAME_LENGTH),
});
export type TaskGroupInput = z.infer<typeof taskGroupInputSchema>;

export const taskGroupSchema = z.object({
  id: idSchema,
  name: z.string(),
  sortOrder: z.number(),
});
export type TaskGroup = z.infer<typeof taskGroupSchema>;

export const taskInputSchema = rowInputSchema.extend({
  groupId: idSchema,
  title: requiredText('the task’s title', MAX_NAME_LENGTH),
});
export type TaskInput = z.infer<typeof taskInputSchema>;

export const taskDefinitionSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  title: z.string(),
  sortOrder: z.number(),
});
export type TaskDefinition = z.infer<typeof taskDefinitionSchema>;

export const reorderSchema = z.object({ ids: z.array(idSchema).max(10_000) });
