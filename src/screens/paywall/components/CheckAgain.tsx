import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type FC } from 'react';
import { Button, Notice } from '../../../components/ui';
import { useRuntime } from '../../../hooks/useRuntime';
import { useAppSelector } from '../../../hooks/useStore';
import { selectSyncFailure } from '../../../redux/connection/selectors';

/** Syncs. Good news replaces the screen, so only bad news is told here. */
export const CheckAgain: FC = () => {
  const { pull } = useRuntime();
  const failure = useAppSelector(selectSyncFailure);
  const [step, setStep] = useState<'idle' | 'checking' | 'checked'>('idle');

  async function check(): Promise<void> {
    setStep('checking');
    await pull();
    setStep('checked');
  }

  const result = failure ? (
    <Notice text={failure.message} />
  ) : (
    <Notice
      tone="neutral"
      icon={Info}
      text="The subscription is still not active."
    />
  );

  return (
    <>
      {step === 'checked' && result}
      <Button
        icon={RefreshCw}
        title="Check again"
        busy={step === 'checking'}
        onPress={check}
      />
    </>
  );
};
