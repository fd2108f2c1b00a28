import type { AccountDeletion } from '@doorpost/domain';
import { showToast } from '../../components/ui';
import { selectDrafts } from '../../redux/drafts/selectors';
import { selectQueueItems } from '../../redux/queue/selectors';
import { retryTapped } from '../../redux/queue/slice';
import { expireSession, signOut } from '../../redux/session/thunks';
import type { Thunk } from '../../redux/thunk';
import type { ApiFailure } from '../../types/apiFailure';

export const sendUnsentWork = (): Thunk => (dispatch, getState) => {
  dispatch(retryTapped(selectQueueItems(getState()).map(item => item.id)));
};

/** Gives the failure, if the account is still there. */
export const deleteAccount =
  (confirmation: AccountDeletion = {}): Thunk<Promise<ApiFailure | null>> =>
  async (dispatch, getState, { client, work }) => {
    const drafts = selectDrafts(getState());
    const { error } = await client.request({
      url: '/account',
      method: 'DELETE',
      data: confirmation,
    });
    if (error) {
      return error;
    }
    // The account is gone, so nothing that fails on the phone may keep it signed in.
    await Promise.allSettled(drafts.map(draft => work.removeDraft(draft)));
    await dispatch(signOut()).catch(() => dispatch(expireSession()));
    showToast('Your account has been deleted');
    return null;
  };
