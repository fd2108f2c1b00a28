import { anOwner } from './members';

export const anUnpaidOwner = () => anOwner({ paid: false });

/** An owner who has bought from `store` and reported it. */
export async function aSubscriber(store, overrides = {}) {
  const owner = await anUnpaidOwner();
  const subscription = store.sell(owner, overrides);
  await store.report(owner, subscription);
  store.requests = [];
  return { owner, subscription };
}

/** The entitlement as a sync tells it to the member's phone. */
export async function isEntitled(member) {
  const { body } = await member.get('/sync');
  return body.organization.entitlementActive;
}
