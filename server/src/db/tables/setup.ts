import type { Generated } from 'kysely';

/** A row that phones cache. It is only soft-deleted, so that a late report can still name it. */
interface SyncedRow {
  orgId: string;
  id: Generated<string>;
  deletedAt: Date | null;
  changeNo: number;
}

export interface SetupTables {
  customers: SyncedRow & {
    name: string;
    contactName: string | null;
    sortOrder: number;
  };
  taskGroups: SyncedRow & { name: string; sortOrder: number };
  tasks: SyncedRow & { groupId: string; title: string; sortOrder: number };
  facilities: SyncedRow & {
    customerId: string;
    name: string;
    nfcUid: string;
    latitude: number;
    longitude: number;
    address: string;
    createdBy: string;
    createdAt: Generated<Date>;
  };
  facilityTags: { orgId: string; facilityId: string; nfcUid: string };
}
