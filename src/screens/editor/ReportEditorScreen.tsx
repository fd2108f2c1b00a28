import { useState, type FC } from 'react';
import { Header, Screen } from '../../components/ui';
import { useDraftValue } from '../../hooks/useDraftValue';
import type { ScreenProps } from '../../types/routes';
import { DeleteDraftButton } from './components/DeleteDraftButton';
import { EditorDock } from './components/EditorDock';
import { EditorList } from './components/EditorList';
import type { EditorTab } from './editorRow';

export const ReportEditorScreen: FC<ScreenProps<'ReportEditor'>> = ({
  navigation,
  route,
}) => {
  const { draftId } = route.params;
  const site = useDraftValue(draftId, ({ facilityName, customerName }) => ({
    facilityName,
    customerName,
  }));
  const [tab, setTab] = useState<EditorTab>('tasks');
  const [showErrors, setShowErrors] = useState(false);

  // The draft is gone, and the screen is on its way out.
  if (!site) {
    return <Screen />;
  }

  const showBadConsumables = (): void => {
    setShowErrors(true);
    setTab('consumables');
  };

  return (
    <Screen
      dock={
        <EditorDock draftId={draftId} onBadConsumable={showBadConsumables} />
      }
    >
      <Header
        title={site.facilityName}
        subtitle={site.customerName}
        onBack={navigation.goBack}
      >
        <DeleteDraftButton
          draftId={draftId}
          facilityName={site.facilityName}
          onDeleted={navigation.goBack}
        />
      </Header>
      <EditorList
        draftId={draftId}
        tab={tab}
        onTab={setTab}
        showErrors={showErrors}
      />
    </Screen>
  );
};
