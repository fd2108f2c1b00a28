import type { Clock } from '../../src/services/clock';

interface Timer {
  due: number;
  task(): void;
}

/** Stands still until it is moved. */
export interface FakeClock extends Clock {
  /** Lets time pass. Each timer that falls due runs in order, at its own time. */
  advance(duration: number): void;
  /** Sets the date, as a user or the network can. Timers count elapsed time, so none runs. */
  setTime(time: number): void;
  setTimeZone(timeZone: string): void;
}

export function createFakeClock(start: number = Date.now()): FakeClock {
  const timers = new Set<Timer>();
  let timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  let origin = start;
  let elapsed = 0;

  const firstDueBy = (end: number): Timer | undefined =>
    [...timers]
      .filter(({ due }) => due <= end)
      .sort((a, b) => a.due - b.due)[0];

  return {
    now: () => origin + elapsed,
    timeZone: () => timeZone,
    after(delay, task) {
      const timer = { due: elapsed + Math.max(0, delay), task };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advance(duration) {
      const end = elapsed + duration;
      for (let timer = firstDueBy(end); timer; timer = firstDueBy(end)) {
        timers.delete(timer);
        elapsed = timer.due;
        timer.task();
      }
      elapsed = end;
    },
    setTime(time) {
      origin = time - elapsed;
    },
    setTimeZone(next) {
      timeZone = next;
    },
  };
}
