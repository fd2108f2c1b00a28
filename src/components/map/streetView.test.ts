import { layOutLabels } from './labelLayout';
import { pinFootprint } from './Pin';
import { showsStreets, streetLabels } from './streetView';

const VIEW = { width: 360, height: 180 };
const PIN = [180, 90];

/** A tile whose units are screen points. */
const aTile = content => ({
  slot: { left: 0, top: 0, scale: 1 },
  tile: { layers: {}, streets: [], houses: [], ...content },
});
const aStreet = path => aTile({ streets: [{ name: 'Linden Street', path }] });
const aHouse = (x, y) => aTile({ houses: [{ number: '8', x, y }] });

const labelsOf = (...tiles) =>
  layOutLabels(streetLabels(VIEW, tiles), VIEW, pinFootprint(PIN));

test.each(['M0 0L150 150', 'M150 150L0 0'])(
  'the name follows the road %s, and reads from the left',
  path => {
    expect(labelsOf(aStreet(path))[0].angle).toBeCloseTo(Math.PI / 4);
  },
);

test('a name finds the straight part of a winding road', () => {
  const winding = aStreet('M0 20L40 50L80 20L120 50L160 20L360 20');
  expect(labelsOf(winding)[0].middle[0]).toBeGreaterThan(180);
});

test('a road too short for its name goes without', () => {
  expect(labelsOf(aStreet('M50 50L90 50'))).toEqual([]);
});

test('a street that runs over two tiles is named once', () => {
  expect(
    labelsOf(aStreet('M0 20L200 20'), aStreet('M160 20L360 20')),
  ).toHaveLength(1);
});

test('a number that a building holds twice is drawn once', () => {
  expect(labelsOf(aHouse(50, 50), aHouse(75, 50))).toHaveLength(1);
});

test('the number that the pin hides moves under its tip', () => {
  expect(labelsOf(aHouse(182, 70))).toMatchObject([{ middle: [180, 100] }]);
});

test('a road that crosses the view counts, though it has no bend there', () => {
  const tile = aTile({ layers: { lane: 'M-500 90L900 90' } });
  expect(showsStreets(VIEW, [tile])).toBe(true);
});

test('a forest whose only road is out of view does not count', () => {
  const layers = { green: 'M0 0L900 0L0 900', lane: 'M0 300L900 300' };
  expect(showsStreets(VIEW, [aTile({ layers })])).toBe(false);
});
