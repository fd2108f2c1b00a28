import { placeOnScreen, slotsInView } from './viewport';

const aView = (latitude, longitude) => ({
  center: { latitude, longitude },
  width: 360,
  height: 180,
  worldSize: 3600,
});
const tilesOf = view =>
  slotsInView(view, 3, 4096).map(({ x, y }) => `${x}/${y}`);

test('a view where four tiles meet needs all four', () => {
  expect(tilesOf(aView(0, 0))).toEqual(['3/3', '4/3', '3/4', '4/4']);
});

test.each([180, -180])(
  'a view at longitude %i takes tiles from both ends of the world',
  longitude => {
    expect(tilesOf(aView(20, longitude))).toEqual(['7/3', '0/3']);
  },
);

test('a view of the pole stops at the top row', () => {
  expect(tilesOf(aView(90, 20))).toEqual(['4/0']);
});

test('a place just across the antimeridian is next door', () => {
  const [x] = placeOnScreen(aView(0, 179), { latitude: 0, longitude: -179 });
  expect(x).toBeCloseTo(200);
});
