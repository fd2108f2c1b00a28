import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { LINDEN_COURT } from '../demo/places';
import { createStandIns } from '../standIns';
import { TagChooser } from './TagChooser';
import { createTagSimulator } from './tagSimulator';

async function aScanOnDeviceWithNfc(nfc) {
  const device = createStandIns();
  device.tags.setNfc(nfc);
  const simulator = createTagSimulator(device);
  render(<TagChooser simulator={simulator} />);
  const scan = simulator.tags.scan(new AbortController().signal);
  await act(async () => {});
  return { device, simulator, scan };
}

const press = name => fireEvent.press(screen.getByRole('button', { name }));

test('a device with NFC reads real tags', async () => {
  const { device, scan } = await aScanOnDeviceWithNfc('on');
  expect(screen.toJSON()).toBeNull();
  device.tags.hold('04112233445566');
  expect(await scan).toEqual({ status: 'read', uid: '04112233445566' });
});

test('a device without NFC reads the tag that is chosen', async () => {
  const { scan } = await aScanOnDeviceWithNfc('unsupported');
  press('Linden Court');
  expect(await scan).toEqual({ status: 'read', uid: LINDEN_COURT.nfcUid });
});

test('choosing a tag puts the phone at its door', async () => {
  const { simulator } = await aScanOnDeviceWithNfc('unsupported');
  press('Linden Court');
  const { fix } = await simulator.position.capture();
  expect(fix.latitude).toBe(LINDEN_COURT.latitude);
});

test('closing the chooser cancels the scan', async () => {
  const { scan } = await aScanOnDeviceWithNfc('unsupported');
  press('Cancel');
  expect(await scan).toEqual({ status: 'cancelled' });
});
