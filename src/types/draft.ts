import type {
  Fix,
  SignerType,
  TagRead,
  TaskEntry,
  Unit,
} from '@doorpost/domain';

/** In the units of SIGNATURE_SIZE, so that a stroke fits the pad at any size. */
export type Point = readonly [x: number, y: number];
export type Stroke = readonly Point[];

/** A task as the editor offers it, from the task list or from an earlier plan. */
export interface OfferedTask extends Pick<
  TaskEntry,
  'taskDefinitionId' | 'title' | 'groupName' | 'fromPlannedTaskId'
> {
  /** The task's id, so that a tick stays put when a plan comes or goes. A task's second plan goes by its own id. */
  key: string;
}

export interface DraftConsumable {
  id: string;
  name: string;
  /** As typed, so that half a number is saved too. */
  quantity: string;
  unit: Unit;
}

export interface DraftPlan {
  id: string;
  taskDefinitionId: string;
  title: string;
  groupName: string;
  note: string;
}

/** Where a report is for. The names stay readable if the facility is deleted meanwhile. */
export interface Site {
  facilityId: string;
  facilityName: string;
  customerId: string;
  customerName: string;
}

export interface Draft extends TagRead, Site {
  /** Becomes the report's id. */
  id: string;
  userId: string;
  startedAt: string;
  fix: Fix | null;
  /** By `key`. */
  entries: Record<string, TaskEntry & OfferedTask>;
  consumables: DraftConsumable[];
  plans: DraftPlan[];
  signerType: SignerType;
  signerName: string;
  strokes: Stroke[];
  signedAt: string | null;
}
