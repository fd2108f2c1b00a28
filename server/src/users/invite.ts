import type { Invitation, User } from '@doorpost/domain';
import type { Dependencies } from '../dependencies';
import { deliver } from '../mail/mailer';
import { invitationMail } from '../mail/mails';
import { readOrganization } from './organization';
import { addUser, changeUser, findDeactivatedUser } from './users';

/** The mail is sent before the commit, so nobody is added without being told. */
export function invite(
  { db, mailer }: Dependencies,
  orgId: string,
  invitation: Invitation,
): Promise<User> {
  return db.transaction().execute(async trx => {
    // Someone who returns gets their account back, since their unsent work belongs to it.
    // Another name is another person, who must not inherit the reports with the address.
    const returning = await findDeactivatedUser(trx, orgId, invitation);
    const user = returning
      ? await changeUser(trx, orgId, returning.id, {
          role: invitation.role,
          active: true,
        })
      : await addUser(trx, { ...invitation, orgId, isOwner: false });
    const organization = await readOrganization(trx, orgId);
    await deliver(mailer, invitationMail(invitation, organization));
    return user;
  });
}
