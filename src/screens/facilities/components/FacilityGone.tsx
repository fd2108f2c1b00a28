import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import type { FC } from 'react';
import { Body, Header, Message, Screen } from '../../../components/ui';

/** Stands in for a screen whose facility has been removed while it was open. */
export const FacilityGone: FC = () => (
  <Screen>
    <Header title="Facility" onBack={useNavigation().goBack} />
    <Body>
      <Message
        icon={Building}
        tone="neutral"
        title="This facility has been removed"
        text="The reports that were signed there are kept."
      />
    </Body>
  </Screen>
);
