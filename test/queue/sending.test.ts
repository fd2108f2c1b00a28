import { DAY, HOUR, MINUTE, SECOND } from '@doorpost/domain';
import { retryTapped } from '../../src/redux/queue/slice';
import { selectGate } from '../../src/redux/session/selectors';
import { MARA } from './support/catalog';
import { LINES, refusing } from './support/office';
import { aSignedInPhone } from './support/phone';
import { DELAYS, exhaustAttempts } from './support/schedule';

const uploads = phone => phone.office.requestsTo('/reports').length;

async function aPhoneWithAReport(options) {
  const phone = await aSignedInPhone(options);
  await phone.submitReport();
  return phone;
}

test('a submitted report is sent at once and leaves the phone', async () => {
  const phone = await aPhoneWithAReport({});
  await phone.restart();

  expect(phone.office.reports.size).toBe(1);
  expect(uploads(phone)).toBe(1);
  expect(phone.queue()).toEqual([]);
});

describe('the schedule', () => {
  test('attempts follow 10 s, 30 s, 2 min, 10 min and 30 min apart', async () => {
    const phone = await aPhoneWithAReport({ line: LINES.dead });

    for (const [index, delay] of DELAYS.entries()) {
      await phone.wait(delay - 1);
      expect(uploads(phone)).toBe(index + 1);
      await phone.wait(1);
      expect(uploads(phone)).toBe(index + 2);
    }
  });

  test('after the five attempts a report has failed, and is left alone', async () => {
    const phone = await aPhoneWithAReport({ line: LINES.dead });
    await exhaustAttempts(phone);
    await phone.wait(DAY);

    expect(phone.queue()).toMatchObject([{ status: 'failed' }]);
    expect(uploads(phone)).toBe(6);
  });

  test('Retry sends a failed report', async () => {
    const phone = await aPhoneWithAReport({ line: LINES.dead });
    await exhaustAttempts(phone);
    phone.office.line = LINES.working;

    await phone.run(retryTapped([phone.queue()[0].id]));

    expect(phone.office.reports.size).toBe(1);
  });

  test('the schedule survives a restart', async () => {
    const phone = await aPhoneWithAReport({ line: LINES.dead });
    await phone.wait(10 * SECOND);
    await phone.restart();

    await phone.wait(30 * SECOND - 1);
    expect(uploads(phone)).toBe(2);
    await phone.wait(1);
    expect(uploads(phone)).toBe(3);
  });

  test('a clock that is set back does not put off the next attempt', async () => {
    const phone = await aPhoneWithAReport({ line: LINES.dead });
    phone.clock.setTime(phone.clock.now() - DAY);

    await phone.wait(10 * SECOND);

    expect(uploads(phone)).toBe(2);
  });
});

describe('without a signal', () => {
  test('no attempt is spent', async () => {
    const phone = await aPhoneWithAReport({ online: false });
    await phone.wait(5 * HOUR);

    expect(uploads(phone)).toBe(0);
    expect(phone.queue()).toMatchObject([
      { status: 'queued', failedAttempts: 0 },
    ]);
  });

  test('an upload that the lost signal cuts off spends no attempt', async () => {
    const phone = await aPhoneWithAReport({ line: LINES.silent });
    await phone.setOnline(false);
    await phone.wait(MINUTE);

    expect(phone.queue()).toMatchObject([{ failedAttempts: 0 }]);
  });

  test('reconnecting sends at once, also when the app was started offline', async () => {
    const phone = await aPhoneWithAReport({ online: false });
    await phone.restart();

    await phone.setOnline(true);

    expect(phone.office.reports.size).toBe(1);
  });

  test('the server becoming reachable sends ahead of the schedule', async () => {
    const phone = await aPhoneWithAReport({ line: LINES.dead });
    phone.network.setStatus({ connected: true, reachable: false });
    phone.office.line = LINES.working;

    await phone.setOnline(true);

    expect(phone.office.reports.size).toBe(1);
  });

  test('a flickering signal does not use up the attempts', async () => {
    const phone = await aPhoneWithAReport({ line: LINES.dead });

    for (let flicker = 0; flicker < 10; flicker++) {
      await phone.setOnline(false);
      await phone.setOnline(true);
    }

    expect(phone.queue()).toMatchObject([
      { status: 'queued', failedAttempts: 1 },
    ]);
  });
});

describe('answers', () => {
  test.each([
    ['a 503', LINES.serverError],
    ['a 408', refusing(408)],
    ['a 429', refusing(429)],
    ['a lost reply', LINES.losingReplies],
    ['a hotel Wi-Fi page', LINES.hotelWifi],
    [
      'a 200 that does not echo the id',
      () => ({ status: 200, data: { ok: true } }),
    ],
    [
      'a proxy’s own 403 page',
      () => ({ status: 403, data: '<html>Blocked</html>' }),
    ],
    [
      'a proxy’s own 401 page',
      () => ({ status: 401, data: '<html>Log in</html>' }),
    ],
  ])(
    '%s keeps the report queued for its next attempt',
    async (_answer, line) => {
      const phone = await aPhoneWithAReport({ line });

      expect(phone.queue()).toMatchObject([
        { status: 'queued', failedAttempts: 1 },
      ]);
    },
  );

  test('an upload that gets no answer is given up after a minute', async () => {
    const phone = await aPhoneWithAReport({ line: LINES.silent });

    await phone.wait(MINUTE);

    expect(phone.queue()).toMatchObject([
      { status: 'queued', failedAttempts: 1 },
    ]);
  });

  test('a refusal fails the report at once, and its reason survives a restart', async () => {
    const phone = await aPhoneWithAReport({
      line: refusing(422, 'Wrong tag.'),
    });
    await phone.restart();

    expect(phone.queue()).toMatchObject([
      { status: 'failed', syncError: { message: 'Wrong tag.' } },
    ]);
  });

  test('a 401 pauses the queue and asks for sign-in', async () => {
    const phone = await aPhoneWithAReport({ line: refusing(401) });
    await phone.wait(HOUR);

    expect(uploads(phone)).toBe(1);
    expect(phone.select(selectGate, phone.clock.now())).toBe('signIn');
  });

  test('signing in after a 401 sends the paused report', async () => {
    const phone = await aPhoneWithAReport({ line: refusing(401) });
    phone.office.line = LINES.working;

    await phone.signInAs(MARA);

    expect(phone.office.reports.size).toBe(1);
  });
});
