import { pathToLines, segmentsOf } from '@doorpost/domain';
import { expect, test } from 'vitest';
import { outlineSea } from './sea';

/** SVG's nonzero rule. */
function isFilled(outlines, x, y) {
  const turns = outlines
    .flatMap(outline => segmentsOf([...outline, outline[0]]))
    .filter(([[, ay], [, by]]) => ay > y !== by > y)
    .filter(
      ([[ax, ay], [bx, by]]) => x < ax + ((y - ay) * (bx - ax)) / (by - ay),
    )
    .reduce((sum, [[, ay], [, by]]) => sum + Math.sign(by - ay), 0);
  return turns !== 0;
}

/** The frame in three rows of three, with ~ for sea and # for land. */
function pictureOf(coasts) {
  const sea = outlineSea(pathToLines(coasts), { min: 0, max: 30 });
  const middles = [5, 15, 25];
  return middles
    .map(y => middles.map(x => (isFilled(sea, x, y) ? '~' : '#')).join(''))
    .join(' ');
}

test('without a coast there is no sea', () => {
  expect(pictureOf('')).toBe('### ### ###');
});

test('a coast that runs east has the sea to its south', () => {
  expect(pictureOf('M0 10L30 10')).toBe('### ~~~ ~~~');
});

test('a coast that runs west has the sea to its north', () => {
  expect(pictureOf('M30 10L0 10')).toBe('~~~ ### ###');
});

test('the pieces of a bay are joined in any order', () => {
  expect(pictureOf('M20 10L20 30M10 30L10 10M10 10L20 10')).toBe('### #~# #~#');
});

test('a headland that enters and leaves by one edge stays dry', () => {
  expect(pictureOf('M20 30L20 20L10 20L10 30M0 10L30 10')).toBe('### ~~~ ~#~');
});

test('a strait lies between its two coasts', () => {
  expect(pictureOf('M0 10L30 10M30 20L0 20')).toBe('### ~~~ ###');
});

test('an isthmus has sea on both sides', () => {
  expect(pictureOf('M30 10L0 10M0 20L30 20')).toBe('~~~ ### ~~~');
});

test('an island has sea all round', () => {
  expect(pictureOf('M10 10L10 20L20 20L20 10L10 10')).toBe('~~~ ~#~ ~~~');
});

test('a coast that ends with its extract runs straight on', () => {
  expect(pictureOf('M0 10L12 10')).toBe('### ~~~ ~~~');
});
