import { MINUTE, type Fix, type TagRead } from '@doorpost/domain';
import { v4 as uuid } from 'uuid';
import { selectFacilityByTag, selectSiteOf } from '../catalog/selectors';
import { selectUserId } from '../session/selectors';
import type { Thunk } from '../thunk';
import { selectDraft, selectDraftsAt, selectIsDraftUnsaved } from './selectors';
import {
  draftCreated,
  draftDeleted,
  draftMoved,
  draftSaveFailed,
  draftSaveRecovered,
  positionFound,
  tagReadAgain,
} from './slice';

// A permission prompt can stay open for long. A later fix no longer shows where the tag was read.
export const POSITION_WINDOW = 2 * MINUTE;

/** Runs in the background: having no position never blocks or delays a report. */
const capturePosition =
  (draftId: string, { tagReadAt }: TagRead): Thunk =>
  (dispatch, _getState, { services: { position, clock } }) => {
    const keep = (fix: Fix | null): void => {
      if (fix && clock.now() - Date.parse(tagReadAt) <= POSITION_WINDOW) {
        dispatch(positionFound({ draftId, tagReadAt, fix }));
      }
    };
    void position
      .capture({ onProgress: keep })
      .then(result => keep(result.fix));
  };

/** Gives a draft a fresh tag read, and false if the tag is not its facility's. */
export const renewDraft =
  (draftId: string, tagRead: TagRead): Thunk<boolean> =>
  (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    const facility = selectFacilityByTag(getState(), tagRead.tagUid);
    const isFacilitysTag =
      facility !== undefined && facility.id === draft?.facilityId;
    // A facility that the server lacks, deleted or not yet accepted, goes by the draft's own tag.
    const isOnServer = getState().catalog.facilities.some(
      ({ id }) => id === draft?.facilityId,
    );
    if (!isFacilitysTag && (isOnServer || tagRead.tagUid !== draft?.tagUid)) {
      return false;
    }
    if (isFacilitysTag) {
      dispatch(
        draftMoved({ draftId, site: selectSiteOf(getState(), facility) }),
      );
    }
    dispatch(tagReadAgain({ draftId, tagRead }));
    dispatch(capturePosition(draftId, tagRead));
    return true;
  };

/**
 * The only way to start a report. Gives the id of the tag's draft, new or resumed, or null for a
 * tag that belongs to no facility.
 */
export const openDraft =
  (tagRead: TagRead): Thunk<string | null> =>
  (dispatch, getState) => {
    const userId = selectUserId(getState());
    const facility = selectFacilityByTag(getState(), tagRead.tagUid);
    if (!userId || !facility) {
      return null;
    }
    const [existing] = selectDraftsAt(getState(), facility.id);
    if (existing) {
      dispatch(renewDraft(existing.id, tagRead));
      return existing.id;
    }
    const id = uuid();
    dispatch(
      draftCreated({
        id,
        userId,
        ...tagRead,
        ...selectSiteOf(getState(), facility),
      }),
    );
    dispatch(capturePosition(id, tagRead));
    return id;
  };

/** Never rejects: a failure is kept in the state, where the editor shows it. */
export const saveDraft =
  (draftId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { work }) => {
    const draft = selectDraft(getState(), draftId);
    if (!draft) {
      return;
    }
    try {
      await work.saveDraft(draft);
      if (selectIsDraftUnsaved(getState(), draftId)) {
        dispatch(draftSaveRecovered(draftId));
      }
    } catch {
      dispatch(draftSaveFailed(draftId));
    }
  };

/** Rejects, and keeps the draft, when storage fails. */
export const deleteDraft =
  (draftId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { work }) => {
    const draft = selectDraft(getState(), draftId);
    if (draft) {
      await work.removeDraft(draft);
      dispatch(draftDeleted(draftId));
    }
  };
