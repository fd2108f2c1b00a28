import type { PlannedTask } from '@doorpost/domain';
import type { Transaction } from 'kysely';
import type { Database } from '../db/connect';
import type { Tables } from '../db/tables';
import { notFound, Refusal } from '../http/refusal';
import { nextChangeNo } from '../sync/changeCounter';
import { findPlans } from './read';

/** Reopens the plans that the report closed and removes those that it created. */
export async function withdrawReportFromPlans(
  trx: Transaction<Tables>,
  orgId: string,
  reportId: string,
): Promise<void> {
  const changeNo = await nextChangeNo(trx, orgId);
  await trx
    .updateTable('plannedTasks')
    .set({ status: 'open', closedInReportId: null, changeNo })
    .where(eb => eb.and({ orgId, closedInReportId: reportId }))
    .execute();
  const removed = await trx
    .deleteFrom('plannedTasks')
    .where(eb => eb.and({ orgId, createdInReportId: reportId }))
    .returning('id')
    .execute();
  if (removed.length > 0) {
    await trx
      .insertInto('removedPlans')
      .values(removed.map(({ id }) => ({ orgId, changeNo, id })))
      .execute();
  }
}

export function cancelPlan(
  db: Database,
  orgId: string,
  id: string,
): Promise<PlannedTask> {
  return db.transaction().execute(async trx => {
    await trx
      .updateTable('plannedTasks')
      .set({ status: 'cancelled', changeNo: await nextChangeNo(trx, orgId) })
      .where(eb => eb.and({ orgId, id, status: 'open' }))
      .execute();
    const [plan] = await findPlans(trx, orgId, eb =>
      eb('plannedTasks.id', '=', id),
    );
    if (!plan) {
      throw notFound('planned task');
    }
    if (plan.status === 'done') {
      throw new Refusal(409, {
        code: 'plan_done',
        message: 'This task has been done in the meantime.',
      });
    }
    return plan;
  });
}
