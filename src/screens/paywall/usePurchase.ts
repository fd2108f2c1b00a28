import { useCallback, useEffect, useState } from 'react';
import { showToast } from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';
import type { BillingOutcome } from '../../services/billing';
import type { BillingCall } from '../../sync/purchaseCheck';
import { usePolling } from './usePolling';

interface PurchaseFlow {
  /** What the user has started and is waiting for. */
  running: BillingCall | null;
  outcome: BillingOutcome | null;
  start(call: BillingCall): Promise<void>;
}

/** Money may have changed hands, and the app is not open yet. */
const isUnderWay = (outcome: BillingOutcome | null): boolean =>
  outcome?.status === 'pending' || outcome?.status === 'notReported';

export function usePurchase(): PurchaseFlow {
  const { callBilling } = useRuntime();
  const [running, setRunning] = useState<BillingCall | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  const checkSilently = useCallback(async () => {
    const found = await callBilling('getEntitlement');
    // Finding nothing is no news: the App Store does not list a purchase that awaits approval.
    if (found.status !== 'inactive' && found.status !== 'storeUnreachable') {
      setOutcome(found);
    }
  }, [callBilling]);

  useEffect(() => {
    void checkSilently();
  }, [checkSilently]);
  usePolling(() => isUnderWay(outcome) && checkSilently());

  async function start(call: BillingCall): Promise<void> {
    setOutcome(null);
    setRunning(call);
    const result = await callBilling(call);
    setRunning(null);
    setOutcome(result);
    if (result.status === 'active') {
      showToast('Subscription active', 'Your whole team can use Doorpost.');
    }
  }

  return { running, outcome, start };
}
