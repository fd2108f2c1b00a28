import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { STORE_TIMEOUT, withDeadline } from './deadline';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

test('a store that never answers is given up on', async () => {
  const answer = withDeadline(new Promise(() => {}));
  vi.advanceTimersByTime(STORE_TIMEOUT);
  await expect(answer).rejects.toThrow('The store did not answer in time.');
});

test('an answer in time leaves no timer to hold the process open', async () => {
  await withDeadline(Promise.resolve('active'));
  await vi.advanceTimersByTimeAsync(0);
  expect(vi.getTimerCount()).toBe(0);
});
