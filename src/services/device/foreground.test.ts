import { AppState } from 'react-native';
import { deviceForeground } from './foreground';

/** What a listener finds each time it is called, as the app goes through `states`. */
function heardThrough(...states) {
  const heard = [];
  AppState.currentState = 'active';
  deviceForeground.subscribe(() => heard.push(deviceForeground.isActive()));
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  for (const state of states) {
    AppState.currentState = state;
    onChange(state);
  }
  return heard;
}

test('leaving and returning are each told once', () => {
  expect(heardThrough('inactive', 'background', 'active')).toEqual([
    false,
    true,
  ]);
});

test('a system sheet over the app is not leaving it', () => {
  expect(heardThrough('inactive', 'active')).toEqual([]);
});

test('stopping removes the listener', () => {
  const stop = deviceForeground.subscribe(() => {});
  const subscription = AppState.addEventListener.mock.results.at(-1).value;
  stop();
  expect(subscription.remove).toHaveBeenCalled();
});
