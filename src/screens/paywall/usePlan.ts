import { useEffect, useReducer, useState } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../redux/connection/selectors';
import type { Plan } from '../../services/billing';

export interface PlanAnswer {
  /** Missing while it loads, and after a failure. */
  plan?: Plan;
  failed?: boolean;
}

/** The store's plan. It is asked for again when the connection changes. */
export function usePlan(): PlanAnswer & { retry(): void } {
  const { billing } = useServices();
  const online = useAppSelector(selectIsOnline);
  const [retries, retry] = useReducer((count: number) => count + 1, 0);
  const [answer, setAnswer] = useState<PlanAnswer>({});

  useEffect(() => {
    let isLatest = true;
    setAnswer({});
    billing.getPlan().then(
      plan => isLatest && setAnswer({ plan }),
      () => isLatest && setAnswer({ failed: true }),
    );
    return () => {
      isLatest = false;
    };
  }, [billing, online, retries]);

  return { ...answer, retry };
}
