import { tagUidSchema, type TagRead } from '@doorpost/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { Vibration } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { firstMessage } from '../../text/words';
import type { ScanFailure, ScanResult } from '../../services/tags';

export type ScanProblem =
  | { status: Exclude<ScanFailure, 'cancelled'> }
  | { status: 'unusable'; reason: string };

interface TagScan {
  /** Null while waiting for a tag, and once it is read. */
  problem: ScanProblem | null;
  scanAgain(): void;
}

const VIBRATION_MS = 80;

/** Scans from the moment it is mounted until a tag is read. */
export function useTagScan(
  onRead: (tagRead: TagRead) => void,
  onCancel: () => void,
): TagScan {
  const { tags, clock, foreground } = useServices();
  const [problem, setProblem] = useState<ScanProblem | null>(null);

  const handleResult = useEffectEvent((result: ScanResult) => {
    if (result.status === 'cancelled') {
      return onCancel();
    }
    if (result.status !== 'read') {
      return setProblem({ status: result.status });
    }
    const { data: tagUid, error } = tagUidSchema.safeParse(result.uid);
    if (error) {
      return setProblem({ status: 'unusable', reason: firstMessage(error) });
    }
    Vibration.vibrate(VIBRATION_MS);
    onRead({ tagUid, tagReadAt: new Date(clock.now()).toISOString() });
  });

  useEffect(() => {
    if (problem) {
      return;
    }
    const scan = new AbortController();
    void tags
      .scan(scan.signal)
      .then(result => !scan.signal.aborted && handleResult(result));
    return () => scan.abort();
  }, [tags, problem]);

  // Coming back from the settings, the user expects the scan to carry on.
  useEffect(() => {
    if (problem?.status === 'off') {
      return foreground.subscribe(
        () => foreground.isActive() && setProblem(null),
      );
    }
  }, [foreground, problem]);

  return { problem, scanAgain: () => setProblem(null) };
}
