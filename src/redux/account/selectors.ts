import type { Organization, User } from '@doorpost/domain';
import type { RootState } from '../rootReducer';

/** Null until the first sync, and again while the screens leave after a sign-out. */
export const selectUser = (state: RootState): User | null => state.account.user;

export const selectUserName = (state: RootState): string =>
  state.account.user?.displayName ?? '';

export const selectOrganization = (state: RootState): Organization | null =>
  state.account.organization;

export const selectIsAdmin = (state: RootState): boolean =>
  state.account.user?.role === 'admin';
