import { expect, test } from 'vitest';
import { addressTags, nowhere, rectangle } from '../../../test/geo';
import { classify } from './classify';

const RING = rectangle([0, 0], [9, 9]);

/** osmium writes a closed way twice. */
const kindsOfClosedWay = tags =>
  [nowhere.line(RING, tags), nowhere.area(RING, tags)]
    .flatMap(classify)
    .map(({ kind }) => kind);

test.each([
  [{ building: 'house' }, ['building']],
  [{ building: 'yes', ...addressTags('8') }, ['building', 'house']],
  [{ highway: 'primary', junction: 'roundabout' }, ['mainRoad']],
  [{ highway: 'primary_link' }, ['street']],
  [{ highway: 'service' }, ['lane']],
  [{ highway: 'footway' }, ['path']],
  [{ leisure: 'park' }, ['green']],
  [{ natural: 'water' }, ['water']],
  [{ natural: 'coastline' }, ['coast']],
  [{ waterway: 'canal' }, ['stream']],
  [{ railway: 'rail' }, ['railway']],
])('a closed way tagged %j is kept as %j', (tags, kinds) => {
  expect(kindsOfClosedWay(tags)).toEqual(kinds);
});

test.each([
  { building: 'no' },
  { highway: 'proposed' },
  { highway: 'primary', tunnel: 'yes' },
  null,
])('a way tagged %j is left out', tags => {
  expect(kindsOfClosedWay(tags)).toEqual([]);
});
