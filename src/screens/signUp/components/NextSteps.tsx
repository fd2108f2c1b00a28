import CreditCard from 'lucide-react-native/icons/credit-card';
import Nfc from 'lucide-react-native/icons/nfc';
import Users from 'lucide-react-native/icons/users';
import type { FC } from 'react';
import { Card, IconTile, Row, Text } from '../../../components/ui';

export const NextSteps: FC = () => (
  <Card>
    <Text variant="heading" role="heading">
      Next, as its owner
    </Text>
    <Row
      leading={<IconTile icon={CreditCard} />}
      title="Subscribe"
      detail="You see the price before you pay."
    />
    <Row
      leading={<IconTile icon={Users} />}
      title="Set up your work"
      detail="Add customers, tasks and caretakers."
    />
    <Row
      leading={<IconTile icon={Nfc} />}
      title="Put a tag on each building"
      detail="The first scan registers it."
    />
  </Card>
);
