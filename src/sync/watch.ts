import type { RootState } from '../redux/rootReducer';
import type { AppStore } from '../redux/store';
import type { Clock } from '../services/clock';

export type Stop = () => void;

export function onChange(
  store: AppStore,
  select: (state: RootState) => unknown,
  react: () => void,
): Stop {
  let last = select(store.getState());
  return store.subscribe(() => {
    const current = select(store.getState());
    if (current !== last) {
      last = current;
      react();
    }
  });
}

export function every(clock: Clock, interval: number, task: () => void): Stop {
  let cancel: Stop;
  const wait = (): void => {
    cancel = clock.after(interval, () => {
      task();
      wait();
    });
  };
  wait();
  return () => cancel();
}
