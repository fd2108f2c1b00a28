import { ENTITLEMENT_RECHECK } from '@doorpost/domain';
import { reportPurchase } from '../api/billing';
import type { RootState } from '../redux/rootReducer';
import type { AppStore } from '../redux/store';
import type { ThunkExtra } from '../redux/thunk';
import type { BillingOutcome } from '../services/billing';
import type { Clock } from '../services/clock';
import type { Pull } from './pull';
import { every, onChange } from './watch';

export type BillingCall = 'purchase' | 'restore' | 'getEntitlement';

/** Calls the app store for the owner's organization, and syncs whatever the server makes of it. */
export type CallBilling = (call: BillingCall) => Promise<BillingOutcome>;

const selectOwnedOrganizationId = ({
  session,
  account,
}: RootState): string | null =>
  session.phase === 'signedIn' && account.user?.isOwner
    ? account.user.orgId
    : null;

export function createCallBilling(
  store: AppStore,
  { client, services: { billing } }: ThunkExtra,
  pull: Pull,
): CallBilling {
  return async call => {
    const organizationId = selectOwnedOrganizationId(store.getState());
    if (!organizationId) {
      return { status: 'inactive' };
    }
    return billing[call]({
      organizationId,
      async reportPurchase(purchase) {
        const verdict = await reportPurchase(client, purchase);
        if (verdict.status !== 'notReported') {
          await pull();
        }
        return verdict;
      },
    });
  };
}

/** Reports the owner's purchase at launch and daily, in case the server has not heard of it. */
export function watchPurchase(
  store: AppStore,
  clock: Clock,
  callBilling: CallBilling,
): () => void {
  const check = (): Promise<BillingOutcome> => callBilling('getEntitlement');
  const stops = [
    onChange(store, selectOwnedOrganizationId, check),
    every(clock, ENTITLEMENT_RECHECK, check),
  ];
  return () => stops.forEach(stop => stop());
}
