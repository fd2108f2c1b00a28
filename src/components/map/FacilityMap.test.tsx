import { SECOND } from '@doorpost/domain';
import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { Provider } from 'react-redux';
import { createFakeClock } from '../../../dev/standIns/clock';
import { createFakeStorage } from '../../../dev/standIns/storage';
import { OFFLINE } from '../../api/failures';
import { RuntimeContext } from '../../hooks/useRuntime';
import { connectionReducer, onlineChanged } from '../../redux/connection/slice';
import { FacilityMap } from './FacilityMap';
import { MapLabel } from './MapLabel';

// The middle of tile 32768/32768, which fills the whole map.
const DOOR = { latitude: -0.00275, longitude: 0.00275 };
const STREET_CREDIT = '© OpenStreetMap';
const OVERVIEW_CREDIT = 'Natural Earth, GeoNames';

const ROAD = 'M0 2150L4096 2150';
const aTileWith = (name, houses = []) => ({
  layers: { street: ROAD },
  streets: [{ name, path: ROAD }],
  houses,
});

let request, services, store, runtime;
beforeEach(() => {
  request = jest.fn();
  services = { storage: createFakeStorage(), clock: createFakeClock() };
  store = configureStore({ reducer: { connection: connectionReducer } });
  runtime = { client: { request }, services };
  serve(aTileWith('Linden Street'));
});

const serve = tile => request.mockResolvedValue({ data: tile });
const settle = (change = () => {}) => act(async () => change());

async function goOffline() {
  request.mockResolvedValue({ error: OFFLINE });
  await settle(() => store.dispatch(onlineChanged(false)));
}

const wrapper = ({ children }) => (
  <Provider store={store}>
    <RuntimeContext value={runtime}>{children}</RuntimeContext>
  </Provider>
);

async function showMap(props = {}) {
  render(<FacilityMap center={DOOR} {...props} />, { wrapper });
  const layout = { width: 360, height: 180 };
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout } });
  await settle();
}

// SVG text is not text to the testing library.
const labels = () =>
  screen.UNSAFE_queryAllByType(MapLabel).map(({ props }) => props.text);

test('a screen reader hears where the pin is', async () => {
  await showMap();
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Map with a pin at -0.00275, 0.00275',
  );
});

test('street names and house numbers are drawn, with their credit', async () => {
  serve(aTileWith('Linden Street', [{ number: '8', x: 2200, y: 2000 }]));
  await showMap();
  expect(labels()).toEqual(['Linden Street', '8']);
  expect(screen.getByText(STREET_CREDIT)).toBeOnTheScreen();
});

test('a number is not drawn under the credit', async () => {
  serve(aTileWith('Linden Street', [{ number: '8', x: 2500, y: 2300 }]));
  await showMap();
  expect(labels()).toEqual(['Linden Street']);
});

test('the accuracy circle is drawn to scale', async () => {
  await showMap({ accuracy: 45 });
  expect(screen.UNSAFE_getAllByType(Circle)[0].props.r).toBeCloseTo(100);
});

test('the overview is drawn where the server has no streets', async () => {
  serve({ layers: {}, streets: [], houses: [] });
  await showMap();
  expect(screen.getByText(OVERVIEW_CREDIT)).toBeOnTheScreen();
});

test('the overview stands in after a second without an answer', async () => {
  request.mockReturnValue(new Promise(() => {}));
  await showMap();
  await settle(() => services.clock.advance(SECOND));
  expect(screen.getByText(OVERVIEW_CREDIT)).toBeOnTheScreen();
});

test('streets replace the overview when the phone reconnects', async () => {
  await goOffline();
  await showMap();
  expect(screen.getByText(OVERVIEW_CREDIT)).toBeOnTheScreen();

  serve(aTileWith('Linden Street'));
  await settle(() => store.dispatch(onlineChanged(true)));
  expect(labels()).toEqual(['Linden Street']);
});

describe('a map that was seen before', () => {
  beforeEach(async () => {
    await showMap();
    screen.unmount();
  });

  test('has its streets offline', async () => {
    await goOffline();
    await showMap();
    expect(labels()).toEqual(['Linden Street']);
  });

  test('picks up a new import', async () => {
    serve(aTileWith('Lime Street'));
    await showMap();
    expect(labels()).toEqual(['Lime Street']);
  });
});

test('streets are drawn on a phone whose storage fails', async () => {
  services.storage.failWhen(() => true);
  await showMap();
  expect(labels()).toEqual(['Linden Street']);
});

test('a pin that moves a few metres fetches nothing more', async () => {
  await showMap();
  screen.rerender(<FacilityMap center={{ ...DOOR, longitude: 0.0028 }} />);
  await settle();
  expect(request.mock.calls).toEqual([[{ url: '/map/tiles/32768/32768' }]]);
});
