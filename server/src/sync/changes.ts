import type { PlannedTask, SyncChanges } from '@doorpost/domain';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../db/connect';
import { findPlans } from '../plans/read';

type Changes = Omit<SyncChanges, 'cursor' | 'full' | 'user' | 'organization'>;

interface Split<Row> {
  kept: Row[];
  removedIds: string[];
}

const EMPTY_LISTS = {
  customers: [],
  facilities: [],
  taskGroups: [],
  tasks: [],
  plannedTasks: [],
};
export const NO_CHANGES: Changes = { ...EMPTY_LISTS, removed: EMPTY_LISTS };

/** What changed after the change number `since`, or all that a phone caches if it is null. */
export async function readChanges(
  db: Database,
  orgId: string,
  since: number | null,
): Promise<Changes> {
  const wanted =
    since === null
      ? sql<SqlBool>`org_id = ${orgId} and deleted_at is null`
      : sql<SqlBool>`org_id = ${orgId} and change_no > ${since}`;

  const customers = await db
    .selectFrom('customers')
    .select(['id', 'deletedAt', 'name', 'contactName', 'sortOrder'])
    .where(wanted)
    .orderBy('sortOrder')
    .execute()
    .then(splitDeleted);
  const facilities = await db
    .selectFrom('facilities')
    .select(['id', 'deletedAt', 'customerId', 'name', 'nfcUid'])
    .select(['latitude', 'longitude', 'address'])
    .where(wanted)
    .orderBy('name')
    .execute()
    .then(splitDeleted);
  const taskGroups = await db
    .selectFrom('taskGroups')
    .select(['id', 'deletedAt', 'name', 'sortOrder'])
    .where(wanted)
    .orderBy('sortOrder')
    .execute()
    .then(splitDeleted);
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'deletedAt', 'groupId', 'title', 'sortOrder'])
    .where(wanted)
    .orderBy('sortOrder')
    .execute()
    .then(splitDeleted);
  const plans =
    since === null
      ? await readOpenPlans(db, orgId)
      : await readChangedPlans(db, orgId, since, [
          facilities,
          taskGroups,
          tasks,
        ]);

  return {
    customers: customers.kept,
    facilities: facilities.kept,
    taskGroups: taskGroups.kept,
    tasks: tasks.kept,
    plannedTasks: plans.kept,
    removed: {
      customers: customers.removedIds,
      facilities: facilities.removedIds,
      taskGroups: taskGroups.removedIds,
      tasks: tasks.removedIds,
      plannedTasks: plans.removedIds,
    },
  };
}

function split<Row extends { id: string }>(
  rows: Row[],
  isKept: (row: Row) => boolean,
): Split<Row> {
  return {
    kept: rows.filter(isKept),
    removedIds: rows.filter(row => !isKept(row)).map(row => row.id),
  };
}

function splitDeleted<Row extends { id: string; deletedAt: Date | null }>(
  rows: Row[],
): Split<Row> {
  return split(rows, row => !row.deletedAt);
}

async function readOpenPlans(
  db: Database,
  orgId: string,
): Promise<Split<PlannedTask>> {
  const kept = await findPlans(db, orgId, eb =>
    eb('status', '=', 'open').and('facilities.deletedAt', 'is', null),
  );
  return { kept, removedIds: [] };
}

async function readChangedPlans(
  db: Database,
  orgId: string,
  since: number,
  parents: Split<unknown>[],
): Promise<Split<PlannedTask>> {
  const itself = sql<SqlBool>`planned_tasks.change_no > ${since}`;
  // An open plan also changes with its task and group, whose names it carries, and its facility.
  // Finding those reads every open plan, so it is done only when one of them has changed.
  const itselfOrParent = sql<SqlBool>`(${itself} or status = 'open' and
    greatest(tasks.change_no, task_groups.change_no, facilities.change_no) > ${since})`;
  const parentChanged = parents.some(
    ({ kept, removedIds }) => kept.length + removedIds.length > 0,
  );
  const changed = await findPlans(
    db,
    orgId,
    parentChanged ? itselfOrParent : itself,
  );
  const deleted = await db
    .selectFrom('removedPlans')
    .select('id')
    .where('orgId', '=', orgId)
    .where('changeNo', '>', since)
    .execute();
  const { kept, removedIds } = split(
    changed,
    plan => plan.status === 'open' && !plan.facilityDeletedAt,
  );
  return { kept, removedIds: [...removedIds, ...deleted.map(({ id }) => id)] };
}
