import {
  accountDeletionSchema,
  idParamsSchema,
  invitationSchema,
  userChangeSchema,
  userListSchema,
  userSchema,
} from '@doorpost/domain';
import { NO_CONTENT, type Routes } from '../http/routes';
import { invite } from './invite';
import { deleteOrganization } from './organization';
import { changeUser, eraseUser, listUsers } from './users';

const tags = ['Users'];

export const userRoutes: Routes = async (app, dependencies) => {
  const { db } = dependencies;

  app.get(
    '/users',
    {
      schema: {
        summary: 'List the users, deactivated ones too',
        tags,
        response: { 200: userListSchema },
      },
    },
    async ({ caller }) => ({ items: await listUsers(db, caller.orgId) }),
  );

  app.post(
    '/users',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Invite a user by e-mail',
        tags,
        body: invitationSchema,
        response: { 201: userSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const user = await invite(dependencies, caller.orgId, body);
      return reply.status(201).send(user);
    },
  );

  app.patch(
    '/users/:id',
    {
      schema: {
        summary: 'Set a user’s role, or deactivate or reactivate them',
        tags,
        params: idParamsSchema,
        body: userChangeSchema,
        response: { 200: userSchema },
      },
    },
    ({ caller, params, body }) =>
      db
        .transaction()
        .execute(trx => changeUser(trx, caller.orgId, params.id, body)),
  );

  app.delete(
    '/account',
    {
      config: { access: 'member', subscription: 'none' },
      schema: {
        summary: 'Delete your account, or as its owner the whole organization',
        tags,
        body: accountDeletionSchema.nullish(),
        response: NO_CONTENT,
      },
    },
    async ({ caller, body }, reply) => {
      if (caller.isOwner) {
        await deleteOrganization(db, caller.orgId, body?.organizationName);
      } else {
        await eraseUser(db, caller.userId);
      }
      return reply.status(204).send();
    },
  );
};
