import type { TaskGroup, TaskGroupInput } from '@doorpost/domain';
import { lastPlace } from './sortOrder';
import { requireLiveRow, softDelete, type Edit } from './syncedRows';

const COLUMNS = ['id', 'name', 'sortOrder'] as const;

export async function addTaskGroup(
  edit: Edit,
  { id, name }: TaskGroupInput,
): Promise<TaskGroup> {
  const { trx, orgId, changeNo } = edit;
  const sortOrder = await lastPlace(edit, 'taskGroups');
  return trx
    .insertInto('taskGroups')
    .values({ orgId, id, name, sortOrder, changeNo })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function changeTaskGroup(
  edit: Edit,
  id: string,
  { name }: Partial<TaskGroupInput>,
): Promise<TaskGroup> {
  const { trx, orgId, changeNo } = edit;
  await requireLiveRow(edit, 'taskGroups', id);
  return trx
    .updateTable('taskGroups')
    .set({ name, changeNo })
    .where(eb => eb.and({ orgId, id }))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Its tasks go with it. */
export async function deleteTaskGroup(
  edit: Edit,
  id: string,
  deletedAt: Date,
): Promise<void> {
  const { trx, orgId, changeNo } = edit;
  await softDelete(edit, 'taskGroups', id, deletedAt);
  await trx
    .updateTable('tasks')
    .set({ deletedAt, changeNo })
    .where(eb => eb.and({ orgId, groupId: id }))
    .where('deletedAt', 'is', null)
    .execute();
}
