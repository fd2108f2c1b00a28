import { expect, test } from 'vitest';
import { typedQuantitySchema } from './quantity';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 1.50 ', 1.5],
  [',5', 0.5],
  ['3.', 3],
  ['0,250', 0.25],
  ['１２', 12],
  ['0.01', 0.01],
  ['9999', 9999],
])('"%s" is read as %d', (typed, quantity) => {
  expect(typedQuantitySchema.parse(typed)).toBe(quantity);
});

test.each([
  ['1,500', 'ambiguous'],
  ['1.500', 'ambiguous'],
  ['10,000', 'ambiguous'],
  ['0', 'more than 0'],
  ['-2', 'more than 0'],
  ['9999.01', '9999 at most'],
  ['0.125', 'two decimals'],
  ['', 'as a number'],
  ['1e3', 'as a number'],
  ['three', 'as a number'],
])('"%s" is refused with a message that says "%s"', (typed, message) => {
  expect(() => typedQuantitySchema.parse(typed)).toThrow(message);
});
