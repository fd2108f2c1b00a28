import {
  isTagReadValid,
  type Fix,
  type TagRead,
  type TaskEntry,
} from '@doorpost/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  Draft,
  DraftConsumable,
  DraftPlan,
  OfferedTask,
  Site,
  Stroke,
} from '../../types/draft';
import { itemStored } from '../queue/slice';
import { sessionEnded, workLoaded } from '../session/slice';
import { confirmedPart, isEmptyDraft } from './draftWork';

interface DraftsState {
  byId: Record<string, Draft>;
  /** Drafts whose latest edit did not reach storage. */
  unsavedIds: string[];
}

const initialState: DraftsState = { byId: {}, unsavedIds: [] };

type Edit<Change> = (draft: Draft, change: Change) => void;

function editDraft<Change>(edit: Edit<Change>) {
  return (
    state: DraftsState,
    { payload }: PayloadAction<Change & { draftId: string }>,
  ): void => {
    const draft = state.byId[payload.draftId];
    if (draft) {
      edit(draft, payload);
    }
  };
}

function clearSignature(draft: Draft): void {
  draft.strokes = [];
  draft.signedAt = null;
}

/** A signature confirms the work as it stood, so changing the work clears it. */
function editWork<Change>(edit: Edit<Change>) {
  return editDraft<Change>((draft, change) => {
    const confirmed = confirmedPart(draft);
    edit(draft, change);
    if (confirmedPart(draft) !== confirmed) {
      clearSignature(draft);
    }
  });
}

function putRow<Row extends { id: string }>(rows: Row[], row: Row): void {
  const index = rows.findIndex(({ id }) => id === row.id);
  rows[index === -1 ? rows.length : index] = row;
}

interface EntryEdit {
  task: OfferedTask;
  /** Used if the task has no entry yet. */
  newId: string;
  change: Partial<Pick<TaskEntry, 'done' | 'comment'>>;
}

const slice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftCreated(
      state: DraftsState,
      {
        payload,
      }: PayloadAction<TagRead & Site & { id: string; userId: string }>,
    ) {
      state.byId[payload.id] = {
        ...payload,
        startedAt: payload.tagReadAt,
        fix: null,
        entries: {},
        consumables: [],
        plans: [],
        signerType: 'customer',
        signerName: '',
        strokes: [],
        signedAt: null,
      };
    },
    tagReadAgain: editDraft<{ tagRead: TagRead }>((draft, { tagRead }) => {
      const expired = !isTagReadValid(draft.tagReadAt, tagRead.tagReadAt);
      if (expired || isEmptyDraft(draft)) {
        draft.startedAt = tagRead.tagReadAt;
      }
      draft.tagUid = tagRead.tagUid;
      draft.tagReadAt = tagRead.tagReadAt;
      draft.fix = null;
    }),
    positionFound: editDraft<{ tagReadAt: string; fix: Fix }>(
      (draft, { tagReadAt, fix }) => {
        if (draft.tagReadAt === tagReadAt) {
          draft.fix = fix;
        }
      },
    ),
    draftMoved: editDraft<{ site: Site }>((draft, { site }) => {
      Object.assign(draft, site);
    }),
    entryEdited: editWork<EntryEdit>((draft, { task, newId, change }) => {
      const { key } = task;
      draft.entries[key] = {
        id: newId,
        done: false,
        comment: '',
        ...draft.entries[key],
        ...task,
        ...change,
      };
    }),
    consumableEdited: editWork<{ row: DraftConsumable }>((draft, { row }) =>
      putRow(draft.consumables, row),
    ),
    consumableRemoved: editWork<{ id: string }>((draft, { id }) => {
      draft.consumables = draft.consumables.filter(row => row.id !== id);
    }),
    planEdited: editDraft<{ plan: DraftPlan }>((draft, { plan }) =>
      putRow(draft.plans, plan),
    ),
    planRemoved: editDraft<{ id: string }>((draft, { id }) => {
      draft.plans = draft.plans.filter(plan => plan.id !== id);
    }),
    signerEdited: editDraft<{
      signer: Partial<Pick<Draft, 'signerType' | 'signerName'>>;
    }>((draft, { signer }) => {
      Object.assign(draft, signer);
    }),
    strokeDrawn: editDraft<{ stroke: Stroke; at: string }>(
      (draft, { stroke, at }) => {
        draft.strokes.push(stroke);
        draft.signedAt = at;
      },
    ),
    signatureCleared: editDraft(clearSignature),
    draftDeleted(state, { payload: draftId }: PayloadAction<string>) {
      delete state.byId[draftId];
    },
    draftSaveFailed(state, { payload: draftId }: PayloadAction<string>) {
      state.unsavedIds = [...new Set([...state.unsavedIds, draftId])];
    },
    draftSaveRecovered(state, { payload: draftId }: PayloadAction<string>) {
      state.unsavedIds = state.unsavedIds.filter(id => id !== draftId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(workLoaded, (state: DraftsState, { payload }) => {
        for (const draft of payload.drafts) {
          state.byId[draft.id] ??= draft;
        }
        for (const item of payload.items) {
          delete state.byId[item.id];
        }
      })
      .addCase(itemStored, (state, { payload: item }) => {
        delete state.byId[item.id];
      })
      .addCase(sessionEnded, () => initialState),
});

export const draftsReducer = slice.reducer;
export const {
  draftCreated,
  tagReadAgain,
  positionFound,
  draftMoved,
  entryEdited,
  consumableEdited,
  consumableRemoved,
  planEdited,
  planRemoved,
  signerEdited,
  strokeDrawn,
  signatureCleared,
  draftDeleted,
  draftSaveFailed,
  draftSaveRecovered,
} = slice.actions;
