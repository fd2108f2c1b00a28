import { randomUUID } from 'node:crypto';
import { startSession } from '../src/auth/sessions';
import { clientFor, server } from './server';

/** A signed-in user: their row, their token and a client that calls as them. */
export async function aMember({ orgId }, overrides = {}) {
  const user = await server.db
    .insertInto('users')
    .values({
      orgId,
      email: `${randomUUID()}@example.com`,
      displayName: 'Mara Keller',
      role: 'caretaker',
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await startSession(server.db, user.id, new Date(server.time));
  return { ...user, token, ...clientFor(token) };
}

/** The owner of a new, empty organization. */
export async function anOwner({ paid = true } = {}) {
  const { id: orgId } = await server.db
    .insertInto('organizations')
    .values({
      name: 'Brightside Facility Services',
      entitlementActive: paid,
      entitlementCheckedAt: paid ? new Date(server.time) : null,
      everPaid: paid,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return aMember(
    { orgId },
    { displayName: 'Olivia Hart', role: 'admin', isOwner: true },
  );
}
