import type { PlannedTask } from '@doorpost/domain';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Database } from '../db/connect';
import type { Tables } from '../db/tables';

type PlanCondition = ExpressionOrFactory<
  Tables,
  'plannedTasks' | 'facilities' | 'tasks' | 'taskGroups' | 'reports' | 'users',
  SqlBool
>;

interface FoundPlan extends PlannedTask {
  facilityDeletedAt: Date | null;
}

/** The organization's plans that meet the condition, oldest first. */
export async function findPlans(
  db: Database,
  orgId: string,
  condition: PlanCondition,
): Promise<FoundPlan[]> {
  const rows = await db
    .selectFrom('plannedTasks')
    .innerJoin('facilities', join =>
      join
        .on('facilities.orgId', '=', orgId)
        .onRef('facilities.id', '=', 'plannedTasks.facilityId'),
    )
    .innerJoin('tasks', join =>
      join
        .on('tasks.orgId', '=', orgId)
        .onRef('tasks.id', '=', 'taskDefinitionId'),
    )
    .innerJoin('taskGroups', join =>
      join
        .on('taskGroups.orgId', '=', orgId)
        .onRef('taskGroups.id', '=', 'groupId'),
    )
    .innerJoin('reports', join =>
      join
        .on('reports.orgId', '=', orgId)
        .onRef('reports.id', '=', 'createdInReportId'),
    )
    .innerJoin('users', 'users.id', 'reports.userId')
    .select([
      'plannedTasks.id',
      'plannedTasks.facilityId',
      'taskDefinitionId',
      'title',
      'taskGroups.name as groupName',
      'note',
      'status',
      'createdInReportId',
      'closedInReportId',
      'displayName as plannedByName',
      'submittedAt as plannedAt',
      'facilities.deletedAt as facilityDeletedAt',
    ])
    .where('plannedTasks.orgId', '=', orgId)
    .where(condition)
    .orderBy('submittedAt')
    .orderBy('plannedTasks.sortOrder')
    .execute();
  return rows.map(row => ({ ...row, plannedAt: row.plannedAt.toISOString() }));
}
