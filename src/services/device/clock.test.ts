import { deviceClock } from './clock';

beforeEach(() => jest.useFakeTimers({ now: 1_800_000_000_000 }));

test('the time is the system’s', () => {
  expect(deviceClock.now()).toBe(1_800_000_000_000);
});

test('the time zone is looked up on each call, since phones travel', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone: 'Europe/London' })
    .mockReturnValueOnce({ timeZone: 'Europe/Vaduz' });
  expect(deviceClock.timeZone()).toBe('Europe/London');
  expect(deviceClock.timeZone()).toBe('Europe/Vaduz');
});

test('a task runs once, after its delay', () => {
  const task = jest.fn();
  deviceClock.after(1000, task);
  jest.advanceTimersByTime(999);
  expect(task).not.toHaveBeenCalled();
  jest.advanceTimersByTime(5000);
  expect(task).toHaveBeenCalledTimes(1);
});

test('a cancelled task never runs', () => {
  const task = jest.fn();
  const cancel = deviceClock.after(1000, task);
  cancel();
  jest.runAllTimers();
  expect(task).not.toHaveBeenCalled();
});
