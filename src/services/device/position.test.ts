import { Linking } from 'react-native';
import { receiver } from '../../../test/mocks/location';
import { describeOn } from '../../../test/mocks/platform';
import { devicePosition } from './position';

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  receiver.reset();
});

async function statusWith(permission) {
  receiver.permission = permission;
  const capture = devicePosition.capture();
  await jest.advanceTimersByTimeAsync(0);
  receiver.report(10);
  return (await capture).status;
}

test('a position is captured once it is allowed', async () => {
  expect(await statusWith('granted')).toBe('captured');
});

test('a refused permission counts as denied', async () => {
  expect(await statusWith('denied')).toBe('denied');
});

test('a prompt that cannot be shown counts as denied', async () => {
  expect(await statusWith(new Error('no activity'))).toBe('denied');
});

test('a permission that is granted after a refusal is noticed', async () => {
  await statusWith('denied');
  expect(await statusWith('granted')).toBe('captured');
});

test('overlapping captures share one prompt', async () => {
  receiver.permission = 'denied';
  await Promise.all([devicePosition.capture(), devicePosition.capture()]);
  expect(receiver.prompts).toBe(1);
});

test('an abort during the prompt cancels the capture', async () => {
  const controller = new AbortController();
  const capture = devicePosition.capture({ signal: controller.signal });
  controller.abort();
  expect(await capture).toEqual({ status: 'cancelled', fix: null });
});

test('a refused permission is put right on the app’s settings page', async () => {
  await devicePosition.openSettings('denied');
  expect(Linking.openSettings).toHaveBeenCalled();
});

describeOn('android', () => {
  test('the coarse permission alone counts as approximate', async () => {
    expect(await statusWith('coarse')).toBe('approximate');
  });

  test.each([
    ['off', 'android.settings.LOCATION_SOURCE_SETTINGS'],
    ['mocked', 'android.settings.APPLICATION_DEVELOPMENT_SETTINGS'],
  ])('%s is put right in %s', async (failure, page) => {
    await devicePosition.openSettings(failure);
    expect(Linking.sendIntent).toHaveBeenCalledWith(page);
  });
});

describeOn('ios', () => {
  test.each([
    ['disabled', 'off'],
    ['restricted', 'denied'],
  ])('the answer %s counts as %s', async (answer, status) => {
    expect(await statusWith(answer)).toBe(status);
  });

  test('location that is switched off leads to the app’s settings page too', async () => {
    await devicePosition.openSettings('off');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
