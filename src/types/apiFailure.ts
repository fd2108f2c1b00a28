import type { RefusalBody } from '@doorpost/domain';

export interface ApiFailure extends RefusalBody {
  /** Null when our server did not answer. */
  status: number | null;
}
