import { ENTITLEMENT_GRACE } from '@doorpost/domain';
import type { RootState } from '../rootReducer';

export const selectToken = (state: RootState): string | null =>
  state.session.credentials?.token ?? null;

export const selectUserId = (state: RootState): string | null =>
  state.session.credentials?.userId ?? null;

export const selectSessionExpired = (state: RootState): boolean =>
  state.session.expired;

export const selectHasUnreadableWork = (state: RootState): boolean =>
  state.session.hasUnreadableWork;

/** What stands between the user and Home. */
export type Gate =
  'starting' | 'signIn' | 'firstSync' | 'paywall' | 'reconnect' | 'open';

export function selectGate({ session, account }: RootState, now: number): Gate {
  if (session.phase === 'starting') {
    return 'starting';
  }
  if (session.phase === 'signedOut') {
    return 'signIn';
  }
  if (!account.organization) {
    return 'firstSync';
  }
  if (!account.organization.entitlementActive) {
    return 'paywall';
  }
  return now - account.syncedAt > ENTITLEMENT_GRACE ? 'reconnect' : 'open';
}
