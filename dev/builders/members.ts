import type { Invitation, Session, User } from '@doorpost/domain';
import { v4 as uuid } from 'uuid';
import { createApi, type Api } from './api';
import { latestCode } from './mails';

export interface BackendUrls {
  apiUrl: string;
  mailboxUrl: string;
}

/** A signed-in user, with a client that calls the server as them. */
export interface Member extends User {
  token: string;
  api: Api;
  backend: BackendUrls;
}

interface OwnerOptions {
  email?: string;
  displayName?: string;
  organizationName?: string;
  paid?: boolean;
}

export const newEmail = (): string => `${uuid().slice(-12)}@example.com`;

async function redeemMailedCode(
  backend: BackendUrls,
  path: string,
  form: { email: string },
): Promise<Member> {
  const stranger = createApi(backend.apiUrl);
  await stranger.post('/auth/code', { email: form.email });
  const code = await latestCode(backend.mailboxUrl, form.email);
  const { user, token } = await stranger.post<Session>(path, { ...form, code });
  return { ...user, token, backend, api: createApi(backend.apiUrl, token) };
}

export function signInMember(
  backend: BackendUrls,
  email: string,
): Promise<Member> {
  return redeemMailedCode(backend, '/auth/verify', { email });
}

export async function buySubscription(owner: Member): Promise<void> {
  await owner.api.post('/billing/purchases', {
    platform: 'android',
    purchaseToken: 'dev-active',
  });
}

/** The owner of a new, empty organization. */
export async function registerOwner(
  backend: BackendUrls,
  { paid = true, ...given }: OwnerOptions = {},
): Promise<Member> {
  const form = {
    email: newEmail(),
    displayName: 'Olivia Hart',
    organizationName: 'Brightside Facility Services',
    ...given,
  };
  const owner = await redeemMailedCode(backend, '/auth/register', form);
  if (paid) {
    await buySubscription(owner);
  }
  return owner;
}

export async function addMember(
  owner: Member,
  given: Partial<Invitation> = {},
): Promise<Member> {
  const { email } = await owner.api.post<User>('/users', {
    email: newEmail(),
    displayName: 'Mara Keller',
    role: 'caretaker',
    ...given,
  });
  return signInMember(owner.backend, email);
}

/** Only a paying organization can invite, so an unpaid one with members has lapsed. */
export async function endSubscription(owner: Member): Promise<void> {
  const purchase = { platform: 'android', purchaseToken: 'dev-expired' };
  // The server notes that the subscription has ended, and then refuses the purchase.
  await owner.api.post('/billing/purchases', purchase).catch(() => {});
}
