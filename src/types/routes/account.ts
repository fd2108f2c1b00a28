import type { SignIn } from '@doorpost/domain';

export type AccountRoutes = {
  /** After a right code for an address that has no account. */
  NoAccount: SignIn;
  CreateOrganization: SignIn;
  Paywall: undefined;
  Reconnect: undefined;
  Account: undefined;
  DeleteAccount: undefined;
};
