import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { reportWorkSchema } from './report';
import { signerNameSchema } from './signature';

const id = randomUUID();
const ENTRY = {
  id,
  taskDefinitionId: id,
  groupName: 'Electrical',
  title: 'Test the lights',
  done: true,
};
const BULB = { id, name: 'Bulb', quantity: 3, unit: 'pcs' };
const PLAN = { id, taskDefinitionId: id };

const accepts = work =>
  reportWorkSchema.safeParse({
    entries: [ENTRY],
    consumables: [],
    plannedTasks: [],
    ...work,
  }).success;

test.each([
  [
    'characters of a comment',
    500,
    size => ({ entries: [{ ...ENTRY, comment: 'x'.repeat(size) }] }),
  ],
  [
    'characters of a consumable’s name',
    80,
    size => ({ consumables: [{ ...BULB, name: 'x'.repeat(size) }] }),
  ],
  ['entries', 500, size => ({ entries: Array(size).fill(ENTRY) })],
  ['consumables', 100, size => ({ consumables: Array(size).fill(BULB) })],
  ['planned tasks', 100, size => ({ plannedTasks: Array(size).fill(PLAN) })],
])('the limit on %s is %i', (_what, limit, workOfSize) => {
  expect(accepts(workOfSize(limit))).toBe(true);
  expect(accepts(workOfSize(limit + 1))).toBe(false);
});

test('a consumable alone makes a report', () => {
  expect(accepts({ entries: [], consumables: [BULB] })).toBe(true);
});

test('a comment and a plan alone make none', () => {
  expect(
    accepts({
      entries: [{ ...ENTRY, done: false, comment: 'Locked' }],
      plannedTasks: [PLAN],
    }),
  ).toBe(false);
});

test('a signer’s name has 2 to 60 characters', () => {
  const accepted = [1, 2, 60, 61].filter(
    length => signerNameSchema.safeParse('x'.repeat(length)).success,
  );

  expect(accepted).toEqual([2, 60]);
});
