import {
  isTagReadValid,
  SCAN_AGAIN,
  signedReportSchema,
} from '@doorpost/domain';
import { firstMessage } from '../../text/words';
import type { Draft } from '../../types/draft';
import { selectUserName } from '../account/selectors';
import { selectOpenPlans } from '../catalog/selectors';
import type { Thunk } from '../thunk';
import { enqueue } from '../queue/thunks';
import { checkWork } from './draftWork';
import { plansOf, reportOf, withPlan } from './signedReport';

export interface SubmitProblem {
  message: string;
  /** Reading the tag again puts it right. */
  needsScan?: boolean;
}

const NOT_STORED: SubmitProblem = {
  message:
    'The report could not be saved on this phone. Free up some storage and submit again. The signature is still here.',
};

export function checkTagRead(draft: Draft, now: number): SubmitProblem | null {
  return isTagReadValid(draft.tagReadAt, new Date(now).toISOString())
    ? null
    : { message: SCAN_AGAIN, needsScan: true };
}

/** Turns a draft into a queued report. Gives null only once that report is in storage. */
export const submitDraft =
  (draft: Draft, pngBase64: string): Thunk<Promise<SubmitProblem | null>> =>
  async (dispatch, getState, { services, work }) => {
    const now = services.clock.now();
    const stale = checkTagRead(draft, now);
    if (stale) {
      return stale;
    }
    const checked = checkWork(draft);
    if (checked.status !== 'valid') {
      return { message: checked.message };
    }

    const openPlans = selectOpenPlans(getState()).filter(
      plan => plan.facilityId === draft.facilityId,
    );
    const entries = checked.work.entries.map(entry =>
      withPlan(entry, openPlans),
    );
    const { data: report, error } = signedReportSchema.safeParse(
      reportOf(
        draft,
        { ...checked.work, entries },
        pngBase64,
        new Date(now).toISOString(),
      ),
    );
    if (error) {
      return { message: firstMessage(error) };
    }

    const { id, userId, facilityName, customerName } = draft;
    const plans = plansOf(draft, report, selectUserName(getState()));
    try {
      await dispatch(
        enqueue({
          kind: 'report',
          id,
          userId,
          report,
          facilityName,
          customerName,
          plans,
        }),
      );
    } catch {
      return NOT_STORED;
    }
    // A draft that stays behind is hidden by its report, and removed with it.
    work.removeDraft(draft).catch(() => {});
    return null;
  };
