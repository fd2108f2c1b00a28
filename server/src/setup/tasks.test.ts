import { expect, test } from 'vitest';
import { refusal } from '../../test/answers';
import { changesFrom } from '../../test/changes';
import { aSite, postReport } from '../../test/reports';
import { useServer } from '../../test/server';

useServer();

const NOT_FOUND = refusal(404, 'not_found');

async function aTaskInAnotherGroup(owner) {
  const { body: group } = await owner.post('/task-groups', { name: 'Garden' });
  return (
    await owner.post('/tasks', { groupId: group.id, title: 'Mow the lawn' })
  ).body;
}

test('deleting a group removes its tasks and no others', async () => {
  const { owner, group, task } = await aSite();
  await aTaskInAnotherGroup(owner);
  const { removed } = await changesFrom(owner, () =>
    owner.delete(`/task-groups/${group.id}`),
  );
  expect(removed.tasks).toEqual([task.id]);
});

test('a report can still name the task of a deleted group', async () => {
  const site = await aSite();
  await site.owner.delete(`/task-groups/${site.group.id}`);
  expect((await postReport(site)).status).toBe(201);
});

test('a deleted group takes no new task', async () => {
  const { owner, group } = await aSite();
  await owner.delete(`/task-groups/${group.id}`);
  expect(
    await owner.post('/tasks', { groupId: group.id, title: 'Test alarms' }),
  ).toMatchObject(NOT_FOUND);
});

test('a task that moves to another group goes last there', async () => {
  const { owner, task } = await aSite();
  const { groupId, sortOrder } = await aTaskInAnotherGroup(owner);
  const { body } = await owner.patch(`/tasks/${task.id}`, { groupId });
  expect(body).toMatchObject({ groupId, sortOrder: sortOrder + 1 });
});

test('a task that is saved with its own group keeps its place', async () => {
  const { owner, task } = await aSite();
  const { body } = await owner.patch(`/tasks/${task.id}`, {
    groupId: task.groupId,
  });
  expect(body.sortOrder).toBe(task.sortOrder);
});

test('a task cannot move to another organization’s group', async () => {
  const { owner, task } = await aSite();
  const { group } = await aSite();
  expect(
    await owner.patch(`/tasks/${task.id}`, { groupId: group.id }),
  ).toMatchObject(NOT_FOUND);
});
