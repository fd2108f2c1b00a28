import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type FC } from 'react';
import { Button, Notice } from '../../../components/ui';
import { useServices } from '../../../hooks/useRuntime';

export const ManageSubscriptionButton: FC = () => {
  const { billing } = useServices();
  const [failed, setFailed] = useState(false);

  function open(): void {
    setFailed(false);
    billing.openSubscriptionSettings().catch(() => setFailed(true));
  }

  return (
    <>
      {failed && (
        <Notice text="The store could not be opened. Look under Subscriptions in the store’s own app." />
      )}
      <Button
        small
        look="tinted"
        icon={ExternalLink}
        title="Manage subscription"
        onPress={open}
      />
    </>
  );
};
