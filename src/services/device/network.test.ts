import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { createFakeForeground } from '../../../dev/standIns/foreground';
import { createDeviceNetwork } from './network';

jest.mock('axios', () => ({ head: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const HEALTH_URL = 'https://doorpost.test/health';
const OFFLINE = { isConnected: false, isInternetReachable: false };
const ONLINE = { isConnected: true, isInternetReachable: true };

let network;
let foreground;
let nativeState;

function netInfoReports(state) {
  nativeState = state;
  NetInfo.addEventListener.mock.lastCall[0](state);
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  axios.head.mockRejectedValue(new Error('Network Error'));
  NetInfo.refresh.mockImplementation(async () => netInfoReports(nativeState));
  foreground = createFakeForeground();
  network = createDeviceNetwork('https://doorpost.test', foreground);
});
afterEach(() => jest.clearAllTimers());

async function leaveAndReturn() {
  foreground.setActive(false);
  foreground.setActive(true);
  await jest.advanceTimersByTimeAsync(0);
}

test('NetInfo probes our server, on Android too', () => {
  expect(NetInfo.configure.mock.calls).toEqual([
    [{ reachabilityUrl: HEALTH_URL, useNativeReachability: false }],
  ]);
});

test('NetInfo is configured before its first use, which would probe Google', () => {
  const [configured] = NetInfo.configure.mock.invocationCallOrder;
  const [used] = NetInfo.addEventListener.mock.invocationCallOrder;
  expect(configured).toBeLessThan(used);
});

test('the phone counts as connected until NetInfo has spoken', () => {
  expect(network.status().connected).toBe(true);
});

test.each([
  [null, null, { connected: true, reachable: false }],
  [true, false, { connected: true, reachable: false }],
  [true, true, { connected: true, reachable: true }],
  [false, false, { connected: false, reachable: false }],
])(
  'isConnected %s with isInternetReachable %s gives %j',
  (isConnected, isInternetReachable, status) => {
    netInfoReports({ isConnected, isInternetReachable });
    expect(network.status()).toEqual(status);
  },
);

test('a listener hears of changes, not of repeats', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  [OFFLINE, OFFLINE, ONLINE].forEach(netInfoReports);
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a listener that has stopped hears nothing', () => {
  const listener = jest.fn();
  const stop = network.subscribe(listener);
  stop();
  netInfoReports(OFFLINE);
  expect(listener).not.toHaveBeenCalled();
});

test('a reconnection in the background is noticed on return', async () => {
  netInfoReports(OFFLINE);
  nativeState = ONLINE;
  await leaveAndReturn();
  expect(network.status().connected).toBe(true);
});

describe('while NetInfo stays at offline', () => {
  beforeEach(() => netInfoReports(OFFLINE));

  test('an answer from our server reconnects on return to the app', async () => {
    axios.head.mockResolvedValue({ status: 204 });
    await leaveAndReturn();
    expect(network.status().connected).toBe(true);
  });

  test('our server is tried every 15 seconds', async () => {
    await jest.advanceTimersByTimeAsync(30_000);
    expect(axios.head.mock.calls.map(([url]) => url)).toEqual([
      HEALTH_URL,
      HEALTH_URL,
    ]);
  });

  test('a silent server leaves the phone offline', async () => {
    await leaveAndReturn();
    expect(network.status().connected).toBe(false);
  });

  test('nothing is tried in the background', async () => {
    foreground.setActive(false);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(axios.head).not.toHaveBeenCalled();
  });
});
