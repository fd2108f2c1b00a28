import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Nfc from 'lucide-react-native/icons/nfc';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { FC } from 'react';
import { Card, IconTile, Row } from '../../../components/ui';

export const PlanBenefits: FC = () => (
  <Card>
    <Row
      leading={<IconTile icon={Nfc} />}
      title="A tag read for every visit"
      detail="Any number of caretakers and facilities"
    />
    <Row
      leading={<IconTile icon={PenLine} />}
      title="Reports signed on site"
      detail="With or without a signal"
    />
    <Row
      leading={<IconTile icon={FileSpreadsheet} />}
      title="Ready for the office"
      detail="Sort, filter and export for billing"
    />
  </Card>
);
