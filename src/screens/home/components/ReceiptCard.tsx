import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { FC } from 'react';
import { Card, Pill, Row } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import type { Receipt } from '../../../redux/queue/slice';
import { formatMomentInline } from '../../../text/time';

interface Props {
  receipt: Receipt;
}

export const ReceiptCard: FC<Props> = ({ receipt }) => (
  <Card>
    <Row
      heading
      title={receipt.facilityName}
      detail={`Reached the office ${formatMomentInline(receipt.deliveredAt, useNow())}`}
      trailing={<Pill icon={CloudCheck} tone="good" text="Synced" />}
    />
  </Card>
);
