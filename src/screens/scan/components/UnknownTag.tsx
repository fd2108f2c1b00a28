import Building from 'lucide-react-native/icons/building';
import Nfc from 'lucide-react-native/icons/nfc';
import Plus from 'lucide-react-native/icons/plus';
import type { FC } from 'react';
import { OfflineNote } from '../../../components/OfflineNote';
import {
  Body,
  Button,
  Header,
  Message,
  Pill,
  Screen,
} from '../../../components/ui';

interface Props {
  tagUid: string;
  onRegister(): void;
  onScanAgain(): void;
  onClose(): void;
}

export const UnknownTag: FC<Props> = ({
  tagUid,
  onRegister,
  onScanAgain,
  onClose,
}) => (
  <Screen
    dock={
      <>
        <Button
          icon={Plus}
          title="Register new facility"
          onPress={onRegister}
        />
        <Button
          icon={Nfc}
          look="tinted"
          title="Scan again"
          onPress={onScanAgain}
        />
      </>
    }
  >
    <Header title="Scan" subtitle="Start a report" onClose={onClose} />
    <Body>
      <OfflineNote text="You can still register the facility. It is sent later." />
      <Message
        icon={Building}
        title="This tag is new"
        text="It belongs to no facility yet. Register the facility, and its report opens straight away."
      >
        <Pill icon={Nfc} text={tagUid} />
      </Message>
    </Body>
  </Screen>
);
