import { expect, test } from 'vitest';
import { judgePresence } from './presence';

const METRES_A_DEGREE = 111_195;
const FACILITY = { latitude: 47, longitude: 9 };
const aFix = (metresNorth, accuracy) => ({
  ...FACILITY,
  latitude: 47 + metresNorth / METRES_A_DEGREE,
  accuracy,
});

test.each([
  [14, 12, 'onSite'],
  [262, 12, 'onSite'],
  [263, 12, 'away'],
  [100, 200, 'onSite'],
  [100, 201, 'noPosition'],
  [2400, 1000, 'away'],
])(
  'a fix %i m away and accurate to %i m is judged %s',
  (distance, accuracy, verdict) => {
    expect(judgePresence(FACILITY, aFix(distance, accuracy))).toEqual({
      verdict,
      distance,
    });
  },
);

test('without a fix there is no position', () => {
  expect(judgePresence(FACILITY, null)).toEqual({
    verdict: 'noPosition',
    distance: null,
  });
});

test('a fix just across the antimeridian is on site', () => {
  const fix = { latitude: -16.8, longitude: -179.9999, accuracy: 10 };

  expect(
    judgePresence({ latitude: -16.8, longitude: 179.9999 }, fix).verdict,
  ).toBe('onSite');
});
