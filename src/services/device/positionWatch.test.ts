import { HOUR, MINUTE } from '@doorpost/domain';
import { receiver } from '../../../test/mocks/location';
import { describeOn } from '../../../test/mocks/platform';
import { watchForFix } from './positionWatch';

beforeEach(() => {
  jest.useFakeTimers();
  receiver.reset();
});
afterEach(() => jest.runOnlyPendingTimers());

const aFix = accuracy => ({ latitude: 47.1, longitude: 9.5, accuracy });

/** What a watch gives when `events` are all that happens in its 15 seconds. */
function resultAfter(events, options = {}) {
  const watch = watchForFix(options);
  events();
  jest.advanceTimersByTime(15_000);
  return watch;
}

const fixes =
  (...accuracies) =>
  () =>
    accuracies.forEach(metres => receiver.report(metres));

test('a phone that stands still is asked for its best fix every second', () => {
  void watchForFix({});
  expect(receiver.watch).toMatchObject({
    accuracy: { android: 'high', ios: 'best' },
    distanceFilter: 0,
    interval: 1000,
    forceRequestLocation: true,
  });
});

test('the first fix of 50 m or better is captured', async () => {
  expect(await resultAfter(fixes(50.1, 50, 5))).toEqual({
    status: 'captured',
    fix: aFix(50),
  });
});

test('a fix just within 15 seconds still counts', async () => {
  const watch = watchForFix({});
  jest.advanceTimersByTime(14_999);
  receiver.report(10);
  expect((await watch).status).toBe('captured');
});

test('a time-out carries the best fix seen', async () => {
  expect(await resultAfter(fixes(300, 80, 120))).toEqual({
    status: 'timedOut',
    fix: aFix(80),
  });
});

test('progress tells only of fixes that are better', async () => {
  const onProgress = jest.fn();
  await resultAfter(fixes(300, 400, 80, 80), { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([aFix(300), aFix(80)]);
});

test('a fix of unknown accuracy is ignored', async () => {
  expect((await resultAfter(fixes(0, -1))).fix).toBeNull();
});

test('a position remembered from earlier is ignored', async () => {
  const { fix } = await resultAfter(() => receiver.report(5, { age: MINUTE }));
  expect(fix).toBeNull();
});

test('a fix that comes after an hour in the background is not used', async () => {
  const watch = watchForFix({});
  jest.setSystemTime(Date.now() + HOUR);
  receiver.report(5);
  expect(await watch).toEqual({ status: 'timedOut', fix: null });
});

test('a permission that is withdrawn ends the watch as denied', async () => {
  expect((await resultAfter(() => receiver.fail(1))).status).toBe('denied');
});

test.each([
  ['a capture', fixes(10)],
  ['a time-out', fixes()],
  ['an error', () => receiver.fail(1)],
])('the receiver is switched off after %s', async (_ending, events) => {
  await resultAfter(events);
  expect(receiver.watch).toBeNull();
});

test('a watch goes on when an overlapping one times out', async () => {
  void watchForFix({});
  jest.advanceTimersByTime(10_000);
  const second = watchForFix({});
  jest.advanceTimersByTime(10_000);
  receiver.report(10);
  expect((await second).status).toBe('captured');
});

describe('aborting', () => {
  function anAbortableWatch() {
    const controller = new AbortController();
    const result = watchForFix({ signal: controller.signal });
    return { result, abort: () => controller.abort() };
  }

  test('answers at once', async () => {
    const watch = anAbortableWatch();
    watch.abort();
    expect(await watch.result).toEqual({ status: 'cancelled', fix: null });
  });

  test('switches the receiver off only once it has started', () => {
    anAbortableWatch().abort();
    expect(receiver.watch).not.toBeNull();
    receiver.report(300);
    expect(receiver.watch).toBeNull();
  });

  test('a finished watch leaves alone the next one, which has the same id', async () => {
    const first = anAbortableWatch();
    receiver.report(10);
    const second = watchForFix({});
    first.abort();
    receiver.report(10);
    expect((await second).status).toBe('captured');
  });
});

const twoOldFixes = () =>
  [5, 8].forEach(metres => receiver.report(metres, { age: 10 * MINUTE }));

describeOn('android', () => {
  test('a mocked fix is never handed out', async () => {
    expect(
      await resultAfter(() => receiver.report(5, { mocked: true })),
    ).toEqual({ status: 'mocked', fix: null });
  });

  test('a phone whose clock runs fast still gets a position', async () => {
    expect((await resultAfter(twoOldFixes)).fix).toEqual(aFix(8));
  });

  test.each([
    [2, 'off'],
    [5, 'off'],
    [-1, 'timedOut'],
  ])('error %i ends as %s', async (code, status) => {
    expect((await resultAfter(() => receiver.fail(code))).status).toBe(status);
  });
});

describeOn('ios', () => {
  test('every old position is ignored', async () => {
    expect((await resultAfter(twoOldFixes)).fix).toBeNull();
  });

  test('a fix may still follow “position unavailable”', async () => {
    const watch = watchForFix({});
    receiver.fail(2);
    receiver.report(10);
    expect((await watch).status).toBe('captured');
  });

  test('fixes that stay kilometres wide count as approximate', async () => {
    expect((await resultAfter(fixes(3000))).status).toBe('approximate');
  });
});
