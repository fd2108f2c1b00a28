import type {
  ConsumableUse,
  PlannedTask,
  SignerType,
  TaskEntry,
} from '@doorpost/domain';
import type { Generated } from 'kysely';

interface PartOfReport {
  orgId: string;
  reportId: string;
}

export interface ReportTables {
  changeCounters: { orgId: string; changeNo: number };
  syncEpoch: { epoch: string };
  reportReceipts: PartOfReport;
  uploadCounts: { orgId: string; userId: string; uploads: number };
  reports: {
    orgId: string;
    id: string;
    facilityId: string;
    customerId: string;
    userId: string;
    tagUid: string;
    tagReadAt: Date;
    startedAt: Date;
    submittedAt: Date;
    receivedAt: Date;
    deviceLat: number | null;
    deviceLng: number | null;
    deviceAccuracy: number | null;
    tasksDone: number;
    consumableCount: number;
  };
  taskEntries: PartOfReport & TaskEntry & { sortOrder: number };
  consumableUses: PartOfReport & ConsumableUse & { sortOrder: number };
  signatures: PartOfReport & {
    signerType: SignerType;
    signerName: string;
    png: Buffer;
    signedAt: Date;
  };
  plannedTasks: {
    orgId: string;
    id: string;
    facilityId: string;
    taskDefinitionId: string;
    note: string | null;
    status: Generated<PlannedTask['status']>;
    createdInReportId: string;
    sortOrder: number;
    closedInReportId: string | null;
    changeNo: number;
  };
  removedPlans: { orgId: string; changeNo: number; id: string };
}
