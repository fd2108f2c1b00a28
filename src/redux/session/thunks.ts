import type { Session } from '@doorpost/domain';
import { serverApi } from '../../api/serverApi';
import { readCredentials, writeCredentials } from '../../storage/credentials';
import { forgetTiles } from '../../storage/mapTiles';
import type { Thunk } from '../thunk';
import { selectUserId } from './selectors';
import { sessionEnded, sessionStarted, workLoaded } from './slice';

export const loadWork =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { work }) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return;
    }
    const stored = await work.load(userId);
    if (selectUserId(getState()) === userId) {
      dispatch(workLoaded(stored));
    }
  };

const endSession =
  (reason: { expired: boolean }): Thunk =>
  (dispatch, _getState, { services }) => {
    dispatch(sessionEnded(reason));
    dispatch(serverApi.util.resetApiState());
    // Kept tiles show where the facilities are. A signed-out launch tries again.
    forgetTiles(services.storage).catch(() => {});
  };

export const resumeSession =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const credentials = await readCredentials(services.secrets);
    if (!credentials) {
      dispatch(endSession({ expired: false }));
      return;
    }
    dispatch(sessionStarted(credentials));
    await dispatch(loadWork());
  };

export const signIn =
  ({ token, user }: Session): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const credentials = { token, userId: user.id };
    // Without the keychain the session lasts until the app closes, which still sends the queue.
    await writeCredentials(services.secrets, credentials).catch(() => {});
    dispatch(sessionStarted(credentials));
    await dispatch(loadWork());
  };

/** Rejects, and stays signed in, if the token cannot be taken off the phone. */
export const signOut =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services, client }) => {
    await services.secrets.clear();
    // Not awaited, since signing out must work with no signal.
    void client.request({ url: '/auth/sign-out', method: 'POST', data: {} });
    dispatch(endSession({ expired: false }));
  };

export const expireSession =
  (): Thunk =>
  (dispatch, _getState, { services }) => {
    dispatch(endSession({ expired: true }));
    // The server no longer takes this token, so a copy left behind does no harm.
    services.secrets.clear().catch(() => {});
  };
