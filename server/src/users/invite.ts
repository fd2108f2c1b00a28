import type { Invitation, User } from '@doorpost/domain';
import type { Dependencies } from '../dependencies';
import { deliver } from '../mail/mailer';
import { invitationMail } from '../mail/mails';
import { readOrganization } from './organization';
import {
  addUser,
  changeUser,
  EMAIL_IN_USE,
  findActiveUser,
  findDeactivatedUser,
} from './users';

/** The mail goes first, so nobody is added without being told, and a slow one holds no connection. */
export async function invite(
  { db, mailer }: Dependencies,
  orgId: string,
  invitation: Invitation,
): Promise<User> {
  if (await findActiveUser(db, invitation.email)) {
    throw EMAIL_IN_USE;
  }
  await deliver(
    mailer,
    invitationMail(invitation, await readOrganization(db, orgId)),
  );

  return db.transaction().execute(async trx => {
    // Someone who returns gets their account back, since their unsent work belongs to it.
    // Another name is another person, who must not inherit the reports with the address.
    const returning = await findDeactivatedUser(trx, orgId, invitation);
    return returning
      ? changeUser(trx, orgId, returning.id, {
          role: invitation.role,
          active: true,
        })
      : addUser(trx, { ...invitation, orgId, isOwner: false });
  });
}
