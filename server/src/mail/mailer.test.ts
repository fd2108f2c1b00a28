import { describe, expect, test } from 'vitest';
import { atOnce, refusal } from '../../test/answers';
import { anOwner } from '../../test/members';
import { useServer } from '../../test/server';
import {
  anAddress,
  anInvitation,
  askForCode,
  mailedCode,
  mailsTo,
  signIn,
  verify,
} from '../../test/signIn';
import { smtp, useSmtp, withSmtpMailer } from '../../test/smtp';

useSmtp();
useServer(withSmtpMailer);

const MAIL_FAILED = refusal(503, 'mail_failed');

test('an invitation arrives by SMTP and says who invites to what', async () => {
  const { body: user } = await (
    await anOwner()
  ).post('/users', anInvitation({ displayName: 'Jörg Müller' }));
  expect(mailsTo(user.email)).toMatchObject([
    {
      from: 'doorpost@example.com',
      subject: 'Join Brightside Facility Services on Doorpost',
      text: expect.stringContaining(
        'Hello Jörg Müller,\n\nOlivia Hart has invited you',
      ),
    },
  ]);
});

test('a line break in a subject stays text and adds no header', async () => {
  const to = anAddress();
  await withSmtpMailer().mailer.send({
    to,
    subject: 'Join us\nBcc: eve@example.com',
    text: 'Hello',
  });
  expect(mailsTo(to)).toMatchObject([
    { subject: 'Join us Bcc: eve@example.com' },
  ]);
});

describe('while the mail server is down', () => {
  async function duringOutage(call) {
    smtp.isDown = true;
    const answer = await call();
    smtp.isDown = false;
    return answer;
  }

  test('known and unknown addresses get the same refusal', async () => {
    const { email } = await anOwner();
    const known = await duringOutage(() => askForCode(email));
    const unknown = await duringOutage(() => askForCode(anAddress()));
    expect(known).toMatchObject(MAIL_FAILED);
    expect(unknown).toMatchObject({ status: known.status, body: known.body });
  });

  test('a resend leaves the earlier code valid', async () => {
    const { email } = await anOwner();
    const code = await mailedCode(email);
    await duringOutage(() => askForCode(email));
    expect((await verify(email, code)).status).toBe(200);
  });

  test('trying again does not use up the address’s codes', async () => {
    const { email } = await anOwner();
    await duringOutage(() => atOnce(5, () => askForCode(email)));
    expect((await signIn(email)).status).toBe(200);
  });

  test('an invitation is refused and adds nobody', async () => {
    const owner = await anOwner();
    expect(
      await duringOutage(() => owner.post('/users', anInvitation())),
    ).toMatchObject(MAIL_FAILED);
    expect((await owner.get('/users')).body.items).toMatchObject([
      { id: owner.id },
    ]);
  });
});
