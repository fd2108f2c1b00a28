import { z } from 'zod';
import { idSchema, MAX_NAME_LENGTH, timeSchema } from './fields';
import { optionalText, requiredText } from './text';

export const CODE_LENGTH = 6;

const NOT_AN_EMAIL = 'Enter an e-mail address, such as name@example.com.';
const emailSchema = z
  .string(NOT_AN_EMAIL)
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email(NOT_AN_EMAIL));

const codeSchema = z
  .string('Enter the six-digit code from the e-mail.')
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(/^\d+$/)
  .length(CODE_LENGTH);

export const codeRequestSchema = z.object({ email: emailSchema });

export const signInSchema = codeRequestSchema.extend({ code: codeSchema });
export type SignIn = z.infer<typeof signInSchema>;

export const signUpSchema = signInSchema.extend({
  organizationName: requiredText('the organization’s name', MAX_NAME_LENGTH),
  displayName: requiredText('your name', MAX_NAME_LENGTH),
});
export type SignUp = z.infer<typeof signUpSchema>;

const roleSchema = z.enum(
  ['caretaker', 'admin'],
  'The role is caretaker or admin.',
);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  isOwner: z.boolean(),
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const userListSchema = z.object({ items: z.array(userSchema) });
export type UserList = z.infer<typeof userListSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const invitationSchema = z.object({
  email: emailSchema,
  displayName: requiredText('the name', MAX_NAME_LENGTH),
  role: roleSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const userChangeSchema = z
  .object({ role: roleSchema, active: z.boolean() })
  .partial();
export type UserChange = z.infer<typeof userChangeSchema>;

export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerName: z.string(),
  entitlementActive: z.boolean(),
  entitlementCheckedAt: timeSchema.nullable(),
});
export type Organization = z.infer<typeof organizationSchema>;

/** The owner confirms by typing the organization's name. */
export const accountDeletionSchema = z.object({
  organizationName: optionalText(
    'the organization’s name',
    MAX_NAME_LENGTH,
  ).optional(),
});
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
