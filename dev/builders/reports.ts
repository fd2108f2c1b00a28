import {
  MINUTE,
  type ConsumableUse,
  type Facility,
  type Fix,
  type Signature,
  type SignedReport,
  type TaskEntry,
} from '@doorpost/domain';
import { v4 as uuid } from 'uuid';
import { TINY_SIGNATURE } from '../standIns/signatureCapture';
import type { Member } from './members';
import type { Task } from './setup';

type EntryDetails = Partial<
  Pick<TaskEntry, 'done' | 'comment' | 'fromPlannedTaskId'>
>;

export interface ReportOptions {
  tasks?: (Task & EntryDetails)[];
  consumables?: Omit<ConsumableUse, 'id'>[];
  plans?: (Task & { note?: string })[];
  submittedAt?: Date | number | string;
  minutesOnSite?: number;
  /** At the facility's door unless given. Null is a report without a position. */
  fix?: Fix | null;
  signature?: Partial<Signature>;
}

/** Posts a signed report as `author`'s phone would, and gives what it sent. */
export async function addReport(
  author: Member,
  facility: Facility,
  {
    tasks = [],
    consumables = [],
    plans = [],
    submittedAt = Date.now(),
    minutesOnSite = 35,
    fix = { ...facility, accuracy: 12 },
    signature,
  }: ReportOptions,
): Promise<SignedReport> {
  const end = new Date(submittedAt);
  const start = new Date(end.getTime() - minutesOnSite * MINUTE);
  const report: SignedReport = {
    id: uuid(),
    facilityId: facility.id,
    customerId: facility.customerId,
    userId: author.id,
    tagUid: facility.nfcUid,
    tagReadAt: start.toISOString(),
    startedAt: start.toISOString(),
    submittedAt: end.toISOString(),
    deviceLat: fix?.latitude ?? null,
    deviceLng: fix?.longitude ?? null,
    deviceAccuracy: fix?.accuracy ?? null,
    entries: tasks.map(task => ({
      id: uuid(),
      taskDefinitionId: task.id,
      groupName: task.groupName,
      title: task.title,
      done: task.done ?? true,
      comment: task.comment ?? '',
      fromPlannedTaskId: task.fromPlannedTaskId ?? null,
    })),
    consumables: consumables.map(use => ({ ...use, id: uuid() })),
    plannedTasks: plans.map(task => ({
      id: uuid(),
      taskDefinitionId: task.id,
      note: task.note ?? null,
    })),
    signature: {
      signerType: 'manager',
      signerName: 'Jonas Weller',
      pngBase64: TINY_SIGNATURE,
      signedAt: end.toISOString(),
      ...signature,
    },
  };
  await author.api.post('/reports', report);
  return report;
}
