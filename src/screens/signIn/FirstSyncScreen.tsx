import type { FC } from 'react';
import { LoadFailure } from '../../components/LoadFailure';
import { SignOutButton } from '../../components/SignOutButton';
import { Body, CardPlaceholders, Header, Screen } from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectSyncFailure } from '../../redux/connection/selectors';

export const FirstSyncScreen: FC = () => {
  const { pull } = useRuntime();
  const failure = useAppSelector(selectSyncFailure);
  return (
    <Screen>
      <Header
        large
        title="Getting ready"
        subtitle="Fetching your facilities and tasks"
      >
        <SignOutButton />
      </Header>
      <Body>
        {failure ? (
          <LoadFailure failure={failure} onRetry={pull} />
        ) : (
          <CardPlaceholders count={3} />
        )}
      </Body>
    </Screen>
  );
};
