import {
  isTagReadValid,
  SCAN_AGAIN,
  signedReportSchema,
  type PlannedTask,
  type SignedReport,
} from '@doorpost/domain';
import { firstMessage } from '../../text/words';
import type { Draft } from '../../types/draft';
import { selectUserName } from '../account/selectors';
import type { Thunk } from '../thunk';
import { enqueue } from '../queue/thunks';
import { checkWork } from './draftWork';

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

function plansOf(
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

    const submittedAt = new Date(now).toISOString();
    const {
      id,
      userId,
      facilityName,
      customerName,
      signerType,
      signerName,
      signedAt,
      fix,
    } = draft;
    const { data: report, error } = signedReportSchema.safeParse({
      ...draft,
      ...checked.work,
      submittedAt,
      deviceLat: fix?.latitude,
      deviceLng: fix?.longitude,
      deviceAccuracy: fix?.accuracy,
      signature: {
        signerType,
        signerName,
        pngBase64,
        signedAt: signedAt ?? submittedAt,
      },
    });
    if (error) {
      return { message: firstMessage(error) };
    }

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
