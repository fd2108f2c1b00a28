import type { Facility, PlannedTask, SignedReport } from '@doorpost/domain';
import type { ApiFailure } from './apiFailure';

export interface Delivery {
  status: 'queued' | 'failed';
  failedAttempts: number;
  nextAttemptAt: number;
  syncError: ApiFailure | null;
}

interface Queued extends Delivery {
  id: string;
  userId: string;
  /** Rises with each item, even if the clock is set back. */
  queuedAt: number;
}

export interface QueuedReport extends Queued {
  kind: 'report';
  report: SignedReport;
  facilityName: string;
  customerName: string;
  /** The report's plans, as a sync will bring them later. */
  plans: PlannedTask[];
}

export interface QueuedFacility extends Queued {
  kind: 'facility';
  facility: Facility;
}

export type QueueItem = QueuedReport | QueuedFacility;
