import type {
  PlannedTask,
  ReportWork,
  SignedReport,
  TaskEntry,
} from '@doorpost/domain';
import type { Draft } from '../../types/draft';

/** A sync may have brought a plan for a task after it was ticked. */
export function withPlan(
  entry: TaskEntry,
  openPlans: PlannedTask[],
): TaskEntry {
  const plan = openPlans.find(
    ({ taskDefinitionId }) => taskDefinitionId === entry.taskDefinitionId,
  );
  return {
    ...entry,
    fromPlannedTaskId: entry.fromPlannedTaskId ?? plan?.id ?? null,
  };
}

export function reportOf(
  draft: Draft,
  work: ReportWork,
  pngBase64: string,
  submittedAt: string,
): SignedReport {
  return {
    id: draft.id,
    facilityId: draft.facilityId,
    customerId: draft.customerId,
    userId: draft.userId,
    tagUid: draft.tagUid,
    tagReadAt: draft.tagReadAt,
    startedAt: draft.startedAt,
    submittedAt,
    deviceLat: draft.fix?.latitude ?? null,
    deviceLng: draft.fix?.longitude ?? null,
    deviceAccuracy: draft.fix?.accuracy ?? null,
    ...work,
    signature: {
      signerType: draft.signerType,
      signerName: draft.signerName,
      pngBase64,
      signedAt: draft.signedAt ?? submittedAt,
    },
  };
}

export function plansOf(
  draft: Draft,
  report: SignedReport,
  plannedByName: string,
): PlannedTask[] {
  return draft.plans.map(plan => ({
    ...plan,
    ...report.plannedTasks.find(({ id }) => id === plan.id),
    facilityId: report.facilityId,
    status: 'open',
    createdInReportId: report.id,
    closedInReportId: null,
    plannedByName,
    plannedAt: report.submittedAt,
  }));
}
