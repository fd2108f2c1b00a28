import type { TaskDefinition, TaskInput } from '@doorpost/domain';
import { lastPlace } from './sortOrder';
import { requireLiveRow, type Edit } from './syncedRows';

const COLUMNS = ['id', 'groupId', 'title', 'sortOrder'] as const;

export async function addTask(
  edit: Edit,
  { id, groupId, title }: TaskInput,
): Promise<TaskDefinition> {
  const { trx, orgId, changeNo } = edit;
  await requireLiveRow(edit, 'taskGroups', groupId);
  const sortOrder = await lastPlace(edit, 'tasks');
  return trx
    .insertInto('tasks')
    .values({ orgId, id, groupId, title, sortOrder, changeNo })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function changeTask(
  edit: Edit,
  id: string,
  { groupId, title }: Partial<TaskInput>,
): Promise<TaskDefinition> {
  const { trx, orgId, changeNo } = edit;
  await requireLiveRow(edit, 'tasks', id);
  if (groupId) {
    await moveToGroup(edit, id, groupId);
  }
  return trx
    .updateTable('tasks')
    .set({ title, changeNo })
    .where(eb => eb.and({ orgId, id }))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

/** The task goes to the end of the group, unless it is in that group already. */
async function moveToGroup(
  edit: Edit,
  id: string,
  groupId: string,
): Promise<void> {
  await requireLiveRow(edit, 'taskGroups', groupId);
  const sortOrder = await lastPlace(edit, 'tasks');
  await edit.trx
    .updateTable('tasks')
    .set({ groupId, sortOrder })
    .where(eb => eb.and({ orgId: edit.orgId, id }))
    .where('groupId', '<>', groupId)
    .execute();
}
