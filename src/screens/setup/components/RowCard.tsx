import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC, ReactNode } from 'react';
import { Card, Row } from '../../../components/ui';
import { theme } from '../../../theme';

interface Props {
  leading: ReactNode;
  title: string;
  detail?: string;
  onPress(): void;
}

/** A card of one row that leads on. */
export const RowCard: FC<Props> = ({ onPress, ...row }) => (
  <Card onPress={onPress}>
    <Row
      heading={Boolean(row.detail)}
      {...row}
      trailing={<ChevronRight color={theme.colors.textSecondary} size={20} />}
    />
  </Card>
);
