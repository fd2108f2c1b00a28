import type { FC } from 'react';
import { Screen, showToast } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../redux/connection/selectors';
import { selectDraft } from '../../redux/drafts/selectors';
import type { ScreenProps } from '../../types/routes';
import { SignatureForm } from './components/SignatureForm';

export const SignatureScreen: FC<ScreenProps<'Signature'>> = ({
  navigation,
  route,
}) => {
  const draft = useAppSelector(state =>
    selectDraft(state, route.params.draftId),
  );
  const online = useAppSelector(selectIsOnline);

  const finish = (): void => {
    // Leaves the editor too, so that Back never returns to a submitted report.
    navigation.popTo('Tabs', { screen: 'Home' });
    showToast(
      'Report submitted',
      online
        ? 'It is on its way to the office.'
        : 'It is safe on this phone until the signal is back.',
    );
  };

  // Without a draft the report is queued, and the screen is on its way out.
  return draft ? (
    <SignatureForm
      draft={draft}
      onBack={navigation.goBack}
      onSubmitted={finish}
    />
  ) : (
    <Screen />
  );
};
