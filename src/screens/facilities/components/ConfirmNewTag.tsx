import type { Facility } from '@doorpost/domain';
import Check from 'lucide-react-native/icons/check';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState, type FC } from 'react';
import {
  Body,
  Button,
  Card,
  Divider,
  Header,
  IconTile,
  Notice,
  Pill,
  Row,
  Screen,
  Text,
} from '../../../components/ui';
import { useChangeFacility } from '../useChangeFacility';

interface Props {
  facility: Facility;
  newUid: string;
  onReplaced(): void;
  onScanAgain(): void;
  onClose(): void;
}

export const ConfirmNewTag: FC<Props> = ({
  facility,
  newUid,
  onReplaced,
  onScanAgain,
  onClose,
}) => {
  const change = useChangeFacility(facility.id);
  // Kept, or it would turn into the new tag while the screen slides away.
  const [oldUid] = useState(facility.nfcUid);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  const replace = async (): Promise<void> => {
    setBusy(true);
    const message = await change({ nfcUid: newUid });
    setBusy(false);
    return message ? setFailure(message) : onReplaced();
  };

  return (
    <Screen
      dock={
        <>
          {failure && !busy ? <Notice text={failure} /> : null}
          <Button
            icon={Check}
            title="Use the new tag"
            busy={busy}
            onPress={replace}
          />
          <Button
            icon={Nfc}
            look="tinted"
            title="Scan another tag"
            disabled={busy}
            onPress={onScanAgain}
          />
        </>
      }
    >
      <Header title="Replace tag" subtitle={facility.name} onClose={onClose} />
      <Body tabIndex={0}>
        <Card>
          <Row
            leading={<IconTile icon={Nfc} tone="good" />}
            title="New tag"
            detail={newUid}
            trailing={<Pill tone="good" text="Tag read" />}
          />
          <Text color="textSecondary">
            From now on, reports start from this tag.
          </Text>
          <Divider />
          <Row
            leading={<IconTile icon={Nfc} tone="neutral" />}
            title="Old tag"
            detail={oldUid}
          />
          <Text color="textSecondary">
            This one is freed for another facility. Reports already signed with
            it still arrive.
          </Text>
        </Card>
      </Body>
    </Screen>
  );
};
