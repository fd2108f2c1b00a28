import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { atOnce, refusal } from '../../test/answers';
import { changesFrom } from '../../test/changes';
import { anOwner } from '../../test/members';
import { useServer } from '../../test/server';

useServer();

describe.each([
  { path: '/customers', list: 'customers', field: 'name' },
  { path: '/task-groups', list: 'taskGroups', field: 'name' },
  { path: '/tasks', list: 'tasks', field: 'title' },
])('$path', ({ path, list, field }) => {
  /** A new organization whose list holds the rows A, B and C. */
  async function aList() {
    const owner = await anOwner();
    const groupId =
      list === 'tasks'
        ? (await owner.post('/task-groups', { name: 'Garden' })).body.id
        : undefined;
    const add = (text, id?) => owner.post(path, { id, groupId, [field]: text });
    const rows = async () =>
      (await owner.get('/sync')).body[list].toSorted(
        (one, other) => one.sortOrder - other.sortOrder,
      );
    return {
      owner,
      add,
      rows,
      texts: async () => (await rows()).map(row => row[field]),
      rename: (id, text) => owner.patch(`${path}/${id}`, { [field]: text }),
      remove: id => owner.delete(`${path}/${id}`),
      reorder: (...ids) => owner.put(`${path}/order`, { ids }),
      a: (await add('A')).body.id,
      b: (await add('B')).body.id,
      c: (await add('C')).body.id,
    };
  }

  test('a new row is trimmed and goes last', async () => {
    const { add, texts } = await aList();
    expect(await add(' Ärzte\u0000 ')).toMatchObject({
      status: 201,
      body: { [field]: 'Ärzte' },
    });
    expect(await texts()).toEqual(['A', 'B', 'C', 'Ärzte']);
  });

  test('saving a new row again under its id makes no second one', async () => {
    const { add, texts } = await aList();
    const id = randomUUID();
    await add('D', id);
    await add('D, corrected', id);
    expect(await texts()).toEqual(['A', 'B', 'C', 'D, corrected']);
  });

  test.each([
    [0, 400],
    [1, 201],
    [120, 201],
    [121, 400],
  ])('a text of %i characters gets %i', async (length, status) => {
    const { add } = await aList();
    expect((await add('x'.repeat(length))).status).toBe(status);
  });

  test('rows that are added at once each get a place of their own', async () => {
    const { add, rows } = await aList();
    await atOnce(5, () => add('D'));
    expect((await rows()).map(row => row.sortOrder)).toEqual([
      0, 1, 2, 3, 4, 5, 6, 7,
    ]);
  });

  test('an edit reaches the next sync', async () => {
    const { owner, rename, b } = await aList();
    const changes = await changesFrom(owner, () => rename(b, 'Bee'));
    expect(changes[list]).toMatchObject([
      { id: b, [field]: 'Bee', sortOrder: 1 },
    ]);
  });

  test('a deletion reaches the next sync', async () => {
    const { owner, remove, b } = await aList();
    expect((await changesFrom(owner, () => remove(b))).removed[list]).toEqual([
      b,
    ]);
  });

  test('a deleted row cannot be edited', async () => {
    const { rename, remove, b } = await aList();
    await remove(b);
    expect(await rename(b, 'Bee')).toMatchObject(refusal(404, 'not_found'));
  });

  test('the rows take the order that is given', async () => {
    const { reorder, texts, a, b, c } = await aList();
    expect((await reorder(c, a, b)).status).toBe(204);
    expect(await texts()).toEqual(['C', 'A', 'B']);
  });

  test('only the rows that moved reach the next sync', async () => {
    const { owner, reorder, a, b, c } = await aList();
    const changes = await changesFrom(owner, () => reorder(a, c, b));
    expect(new Set(changes[list].map(row => row.id))).toEqual(new Set([b, c]));
  });

  test('a row that the order leaves out keeps its place', async () => {
    const { reorder, texts, a, c } = await aList();
    await reorder(c, a);
    expect(await texts()).toEqual(['C', 'B', 'A']);
  });

  test('deleted, unknown and repeated ids in an order are passed over', async () => {
    const { reorder, remove, texts, a, b, c } = await aList();
    await remove(b);
    await reorder(b, randomUUID(), c, a, c);
    expect(await texts()).toEqual(['C', 'A']);
  });

  test('another organization cannot reorder the rows', async () => {
    const { texts, a, b, c } = await aList();
    await (await aList()).reorder(c, b, a);
    expect(await texts()).toEqual(['A', 'B', 'C']);
  });
});
