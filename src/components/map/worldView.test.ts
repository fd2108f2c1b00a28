import overview from '../../assets/map/overview.json';
import { worldLabels, worldViewport } from './worldView';

const FRANKFURT = { latitude: 50.1, longitude: 8.7 };
const KANSAS = { latitude: 38.5, longitude: -98.3 };

const namesAround = center =>
  worldLabels(worldViewport(center, { width: 360, height: 180 })).map(
    ([{ text }]) => text,
  );

test('the overview is under 1 MB', () => {
  expect(Buffer.byteLength(JSON.stringify(overview))).toBeLessThan(1_000_000);
});

test('among many borders, the overview keeps to the neighbouring countries', () => {
  const names = namesAround(FRANKFURT);
  expect(names).toEqual(expect.arrayContaining(['Germany', 'Belgium']));
  expect(names).not.toContain('United Kingdom');
});

test('in the middle of a continent, the overview steps back to the coasts', () => {
  expect(namesAround(KANSAS)).toEqual(
    expect.arrayContaining(['United States', 'California', 'Virginia']),
  );
});
