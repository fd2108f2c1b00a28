import { randomUUID } from 'node:crypto';
import { HOUR, SECOND } from '@doorpost/domain';
import { registerFacility } from '../../src/redux/queue/facilityThunks';
import { selectUnsentCount } from '../../src/redux/queue/selectors';
import { aFacility, HARBOUR } from './support/catalog';
import { LINES, refusing } from './support/office';
import { aSignedInPhone } from './support/phone';
import { exhaustAttempts } from './support/schedule';

const PLAN = randomUUID();

const arrived = phone => [...phone.office.reports.keys()];

/** A report that plans PLAN has failed, and the line works again. */
async function aPhoneWithAFailedReport(line = LINES.dead) {
  const phone = await aSignedInPhone({ line });
  await phone.submitReport({ plans: PLAN });
  await exhaustAttempts(phone);
  phone.office.line = LINES.working;
  return phone;
}

test('a report waits for an earlier one of its facility', async () => {
  const phone = await aSignedInPhone({ line: LINES.dead });
  const first = await phone.submitReport();
  phone.office.line = LINES.working;
  const second = await phone.submitReport();

  await phone.wait(10 * SECOND);

  expect(arrived(phone)).toEqual([first, second]);
});

test('the order holds across a restart and a clock that was set back', async () => {
  const phone = await aSignedInPhone({ online: false });
  const first = await phone.submitReport();
  phone.clock.setTime(phone.clock.now() - HOUR);
  const second = await phone.submitReport();

  await phone.restart();
  await phone.setOnline(true);

  expect(arrived(phone)).toEqual([first, second]);
});

test('a report does not wait for another facility’s', async () => {
  const phone = await aSignedInPhone({ line: LINES.dead });
  await phone.submitReport();
  phone.office.line = LINES.working;

  const other = await phone.submitReport({ at: HARBOUR });

  expect(arrived(phone)).toEqual([other]);
});

test('a report waits for its facility while that has failed', async () => {
  const phone = await aSignedInPhone({ line: refusing(409) });
  const facility = aFacility('Mill Lane School');
  await phone.run(registerFacility(facility));

  await phone.submitReport({ at: facility });

  expect(phone.office.requestsTo('/reports')).toEqual([]);
  expect(phone.queue()).toMatchObject([
    { status: 'failed' },
    { status: 'queued' },
  ]);
});

test('a failed report holds up only the report that closes its plan', async () => {
  const phone = await aPhoneWithAFailedReport();

  await phone.submitReport({ closes: PLAN });
  const independent = await phone.submitReport();

  expect(arrived(phone)).toEqual([independent]);
});

test('a refused report does not strand the report that closes its plan', async () => {
  const phone = await aPhoneWithAFailedReport(refusing(422));

  const closing = await phone.submitReport({ closes: PLAN });

  expect(arrived(phone)).toEqual([closing]);
});

test('the unsent count is queued plus failed items, without drafts', async () => {
  const phone = await aPhoneWithAFailedReport();
  await phone.setOnline(false);
  await phone.submitReport();
  phone.writeDraft();

  expect(phone.select(selectUnsentCount)).toBe(2);
});
