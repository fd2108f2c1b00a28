import Nfc from 'lucide-react-native/icons/nfc';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FC } from 'react';
import { Body, Button, Header, Message, Screen } from '../../../components/ui';

interface Props {
  facilityName: string;
  onScanAgain(): void;
  onClose(): void;
}

export const OtherTag: FC<Props> = ({ facilityName, onScanAgain, onClose }) => (
  <Screen dock={<Button icon={Nfc} title="Scan again" onPress={onScanAgain} />}>
    <Header title="Scan" subtitle={facilityName} onClose={onClose} />
    <Body>
      <Message
        icon={TriangleAlert}
        tone="waiting"
        title="This is a different tag"
        text={`Your report is for ${facilityName}, so it needs the tag that is mounted there. Your work is kept.`}
      />
    </Body>
  </Screen>
);
