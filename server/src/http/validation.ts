import { idSchema, timeSchema } from '@doorpost/domain';
import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';

const MISSING = 'This is missing.';
const NOT_VALID = 'This is not a valid value.';

// These fit many fields, so they need the field's name in front. The schemas' other messages
// are written for people and say what they are about.
const GENERAL_MESSAGES = new Set([
  MISSING,
  NOT_VALID,
  ...[idSchema, timeSchema].map(
    schema => schema.safeParse('').error?.issues[0]?.message,
  ),
]);

/** Checks a part of a request against its schema, and words the first thing that is wrong. */
export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  input => {
    const { data, error } = schema.safeParse(input, {
      error: issue => (issue.input === undefined ? MISSING : NOT_VALID),
    });
    const issue = error?.issues[0];
    if (!issue) {
      return { value: data };
    }
    const field = z.core.toDotPath(issue.path) || httpPart;
    const prefix = GENERAL_MESSAGES.has(issue.message) ? `${field}: ` : '';
    return { error: new Error(prefix + issue.message) };
  };
