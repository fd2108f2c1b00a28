import type { FC, ReactNode } from 'react';
import { AccountHeader } from '../../../components/AccountHeader';
import { Body, Screen } from '../../../components/ui';
import { UnsentSummary } from '../../../components/queue/UnsentSummary';
import { useRuntime } from '../../../hooks/useRuntime';
import { usePolling } from '../usePolling';

interface Props {
  children: ReactNode;
  dock: ReactNode;
}

/** What every screen that blocks Home has: the way to Account, the queue, and a regular sync. */
export const PaywallFrame: FC<Props> = ({ children, dock }) => {
  usePolling(useRuntime().pull);
  return (
    <Screen dock={dock}>
      <AccountHeader />
      <Body>
        <UnsentSummary detail="Signed work is still sent whenever there is a signal." />
        {children}
      </Body>
    </Screen>
  );
};
