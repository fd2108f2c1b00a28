import type { SignedReport } from '@doorpost/domain';
import type { Pool } from 'pg';

// One prepared statement, since round trips are most of what an upload costs the server.
// Every part selects from `receipt`, directly or through `report`, so a replay writes nothing.
const INSERT_REPORT = `
  -- Only a report's first upload gets a receipt. A simultaneous one waits here for its outcome.
  with receipt as (
    insert into report_receipts (org_id, report_id)
    -- Locking the organization first rules out a deadlock with its deletion.
    select id, $2 from organizations where id = $1 for key share
    on conflict do nothing
    returning org_id, report_id
  ),

  report as (
    insert into reports (
      org_id, id, facility_id, customer_id, user_id, tag_uid,
      tag_read_at, started_at, submitted_at, received_at,
      device_lat, device_lng, device_accuracy, tasks_done, consumable_count
    )
    select org_id, report_id, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15
    from receipt
    returning org_id, id, facility_id, user_id
  ),

  signature as (
    insert into signatures (org_id, report_id, signer_type, signer_name, png, signed_at)
    select org_id, report_id, $16, $17, $18, $19 from receipt
    returning report_id
  ),

  entries as (
    insert into task_entries (
      org_id, report_id, sort_order, id, task_definition_id, group_name, title, done, comment,
      from_planned_task_id
    )
    select report.org_id, report.id, ordinality, entry.id, "taskDefinitionId", "groupName", title,
      done, comment,
      (select id from planned_tasks
        where (org_id, facility_id, id) = (report.org_id, report.facility_id, "fromPlannedTaskId"))
    from report, rows from (json_to_recordset($20) as (
      id uuid, "taskDefinitionId" uuid, "groupName" text, title text, done boolean, comment text,
      "fromPlannedTaskId" uuid
    )) with ordinality entry
    returning done, from_planned_task_id
  ),

  consumables as (
    insert into consumable_uses (org_id, report_id, sort_order, id, name, quantity, unit)
    select org_id, report_id, ordinality, id, name, quantity, unit
    from receipt, rows from (
      json_to_recordset($21) as (id uuid, name text, quantity numeric, unit text)
    ) with ordinality
    returning id
  ),

  ticked_plans as (
    select from_planned_task_id as id from entries where done and from_planned_task_id is not null
  ),

  new_plans as (
    select * from rows from (
      json_to_recordset($22) as (id uuid, "taskDefinitionId" uuid, note text)
    ) with ordinality
  ),

  -- As nextChangeNo does. It locks the counter, so it runs only if a plan changes.
  change as (
    insert into change_counters (org_id, change_no)
    select org_id, 1 from receipt
    where exists (select from ticked_plans) or exists (select from new_plans)
    on conflict (org_id) do update set change_no = change_counters.change_no + 1
    returning org_id, change_no
  ),

  -- The first report to close a plan wins, and done beats cancelled.
  closed_plans as (
    update planned_tasks
    set status = 'done', closed_in_report_id = $2, change_no = change.change_no
    from change
    where planned_tasks.org_id = $1 and id = any(array(select id from ticked_plans))
      and status <> 'done'
  ),

  opened_plans as (
    insert into planned_tasks (
      org_id, id, facility_id, task_definition_id, note, created_in_report_id, sort_order, change_no
    )
    select report.org_id, new_plans.id, facility_id, "taskDefinitionId", note, report.id,
      ordinality, change_no
    from report, change, new_plans
    on conflict do nothing
  ),

  counted as (
    insert into upload_counts (org_id, user_id, uploads)
    select org_id, user_id, 1 from report
    on conflict (org_id, user_id) do update set uploads = upload_counts.uploads + 1
  )

  -- PostgreSQL runs the parts named here first, so the two counters are locked last.
  select from signature union all select from entries union all select from consumables
`;

/** Writes the report with all its parts, and closes and opens its plans. */
export async function insertReport(
  pool: Pool,
  orgId: string,
  report: SignedReport,
  receivedAt: Date,
): Promise<void> {
  const { entries, consumables, plannedTasks, signature } = report;
  const parameters = {
    $1: orgId,
    $2: report.id,
    $3: report.facilityId,
    $4: report.customerId,
    $5: report.userId,
    $6: report.tagUid,
    $7: new Date(report.tagReadAt),
    $8: new Date(report.startedAt),
    $9: new Date(report.submittedAt),
    $10: receivedAt,
    $11: report.deviceLat,
    $12: report.deviceLng,
    $13: report.deviceAccuracy,
    $14: entries.filter(entry => entry.done).length,
    $15: consumables.length,
    $16: signature.signerType,
    $17: signature.signerName,
    $18: Buffer.from(signature.pngBase64, 'base64'),
    $19: new Date(signature.signedAt),
    $20: JSON.stringify(entries),
    $21: JSON.stringify(consumables),
    $22: JSON.stringify(plannedTasks),
  };
  await pool.query({
    name: 'insert-report',
    text: INSERT_REPORT,
    values: Object.values(parameters),
  });
}
