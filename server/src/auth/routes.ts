import {
  codeRequestSchema,
  MINUTE,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@doorpost/domain';
import { Refusal } from '../http/refusal';
import { NO_CONTENT, type Routes } from '../http/routes';
import { createOrganization } from '../users/organization';
import { findActiveUser } from '../users/users';
import { mailCode, redeemCode } from './codes';
import { bearerToken } from './guard';
import { endSession, startSession } from './sessions';

// A client may be a whole office: 100 colleagues, each with two resends and a few typos.
const CODES_PER_CLIENT = {
  max: 300,
  timeWindow: 10 * MINUTE,
  groupId: '/codes',
};
const TRIES_PER_CLIENT = {
  max: 600,
  timeWindow: 10 * MINUTE,
  groupId: '/tries',
};

const tags = ['Sign-in'];

export const authRoutes: Routes = async (app, dependencies) => {
  const { db, now } = dependencies;

  app.post(
    '/auth/code',
    {
      config: { access: 'public', rateLimit: CODES_PER_CLIENT },
      schema: {
        summary: 'Mail a sign-in code',
        tags,
        body: codeRequestSchema,
        response: NO_CONTENT,
      },
    },
    async ({ body }, reply) => {
      await mailCode(dependencies, body.email);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public', rateLimit: TRIES_PER_CLIENT },
      schema: {
        summary: 'Sign in with a mailed code',
        tags,
        body: signInSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) =>
      redeemCode(dependencies, body, async trx => {
        const user = await findActiveUser(trx, body.email);
        if (!user) {
          throw new Refusal(404, {
            code: 'no_account',
            message:
              'Ask your administrator for an invitation, or create an organization.',
          });
        }
        return { user, token: await startSession(trx, user.id, now()) };
      }),
  );

  app.post(
    '/auth/register',
    {
      config: { access: 'public', rateLimit: TRIES_PER_CLIENT },
      schema: {
        summary: 'Create an organization and sign in as its owner',
        tags,
        body: signUpSchema,
        response: { 201: sessionSchema },
      },
    },
    async ({ body }, reply) => {
      const session = await redeemCode(dependencies, body, async trx => {
        const user = await createOrganization(trx, body);
        return { user, token: await startSession(trx, user.id, now()) };
      });
      return reply.status(201).send(session);
    },
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'member', subscription: 'none' },
      schema: { summary: 'End this session', tags, response: NO_CONTENT },
    },
    async (request, reply) => {
      await endSession(db, bearerToken(request));
      return reply.status(204).send();
    },
  );
};
