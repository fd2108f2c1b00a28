import type { Facility, TagHolder } from '@doorpost/domain';
import type { QueuedFacility } from '../../types/queue';
import { selectSiteOf } from '../catalog/selectors';
import { isEmptyDraft } from '../drafts/draftWork';
import { selectDraftsAt } from '../drafts/selectors';
import { draftMoved } from '../drafts/slice';
import { deleteDraft } from '../drafts/thunks';
import type { RootState } from '../rootReducer';
import { selectHasUnreadableWork, selectUserId } from '../session/selectors';
import type { Thunk } from '../thunk';
import { FRESH_DELIVERY } from './backoff';
import { selectQueuedReportsAt } from './selectors';
import { facilityWithdrawn } from './slice';
import { enqueue, storeItem } from './thunks';

// Each of these rejects when storage fails, and can then be tried again.

export const registerFacility =
  (facility: Facility): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId) {
      await dispatch(
        enqueue({ kind: 'facility', id: facility.id, userId, facility }),
      );
    }
  };

/** Hands a facility's unsent reports and drafts to `target`. */
export const moveWork =
  (fromFacilityId: string, target: TagHolder): Thunk<Promise<void>> =>
  async (dispatch, getState, { work }) => {
    const site = selectSiteOf(getState(), target);
    const { facilityId, customerId, facilityName, customerName } = site;
    for (const item of selectQueuedReportsAt(getState(), fromFacilityId)) {
      const report = { ...item.report, facilityId, customerId };
      const plans = item.plans.map(plan => ({ ...plan, facilityId }));
      await dispatch(
        storeItem({
          ...item,
          ...FRESH_DELIVERY,
          report,
          plans,
          facilityName,
          customerName,
        }),
      );
    }
    for (const draft of selectDraftsAt(getState(), fromFacilityId)) {
      await work.saveDraft({ ...draft, ...site });
      dispatch(draftMoved({ draftId: draft.id, site }));
    }
  };

/** Sends a refused facility again. The work that waits on it follows its name and customer. */
export const correctFacility =
  (
    item: QueuedFacility,
    correction: Pick<Facility, 'name' | 'customerId' | 'address'>,
  ): Thunk<Promise<void>> =>
  async dispatch => {
    const facility = { ...item.facility, ...correction };
    await dispatch(moveWork(item.id, facility));
    await dispatch(storeItem({ ...item, ...FRESH_DELIVERY, facility }));
  };

/** No signed report waits on the facility, not even one that storage could not read. */
export const selectIsDiscardable = (
  state: RootState,
  facilityId: string,
): boolean =>
  selectQueuedReportsAt(state, facilityId).length === 0 &&
  !selectHasUnreadableWork(state);

/** Also deletes its draft. Does nothing unless the facility is discardable. */
export const discardFacility =
  (item: QueuedFacility): Thunk<Promise<void>> =>
  async (dispatch, getState, { work }) => {
    if (!selectIsDiscardable(getState(), item.id)) {
      return;
    }
    for (const draft of selectDraftsAt(getState(), item.id)) {
      await dispatch(deleteDraft(draft.id));
    }
    await work.removeItem(item);
    dispatch(facilityWithdrawn(item.id));
  };

/** A move can leave a facility with two drafts. Both stay only if both hold work. */
const dropSpareDraft =
  (facilityId: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const drafts = selectDraftsAt(getState(), facilityId);
    const empty = drafts.find(isEmptyDraft);
    if (empty && drafts.length > 1) {
      await dispatch(deleteDraft(empty.id));
    }
  };

/** A colleague registered the same tag first, so the waiting work goes to their facility. */
export const yieldToTagHolder =
  (item: QueuedFacility, holder: TagHolder): Thunk<Promise<void>> =>
  async dispatch => {
    await dispatch(moveWork(item.id, holder));
    await dispatch(dropSpareDraft(holder.id));
    await dispatch(discardFacility(item));
  };
