import type { Facility, TagRead } from '@doorpost/domain';
import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState, type FC } from 'react';
import { TagScanner } from '../../../components/scanner/TagScanner';
import {
  Body,
  Button,
  Header,
  Message,
  Pill,
  Screen,
} from '../../../components/ui';
import { useRuntime } from '../../../hooks/useRuntime';
import { selectFacilityByTag } from '../../../redux/catalog/selectors';
import { useTagLookup } from '../../../components/scanner/useTagLookup';

interface Props {
  /** What the tag is for. */
  subtitle: string;
  onRead(tagRead: TagRead): void;
}

/** Reads a tag, and refuses one that a facility already has. */
export const FreeTagScanner: FC<Props> = ({ subtitle, onRead }) => {
  const navigation = useNavigation();
  const { store, pull } = useRuntime();
  const lookUp = useTagLookup();
  const [holder, setHolder] = useState<Facility | null>(null);

  const handleRead = async (tagRead: TagRead): Promise<void> => {
    await lookUp(tagRead);
    const found = selectFacilityByTag(store.getState(), tagRead.tagUid);
    if (!found) {
      return onRead(tagRead);
    }
    setHolder(found);
    // If the office has just freed the tag, the next scan knows.
    void pull();
  };

  if (!holder) {
    return (
      <TagScanner
        subtitle={subtitle}
        onRead={handleRead}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <Screen
      dock={
        <Button
          icon={Nfc}
          title="Scan another tag"
          onPress={() => setHolder(null)}
        />
      }
    >
      <Header title="Scan" subtitle={subtitle} onClose={navigation.goBack} />
      <Body tabIndex={0}>
        <Message
          icon={Building}
          tone="waiting"
          title="This tag is in use"
          text={`It already belongs to ${holder.name}. Mount a new tag and scan that one.`}
        >
          <Pill icon={Nfc} text={holder.nfcUid} />
        </Message>
      </Body>
    </Screen>
  );
};
