import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { FC } from 'react';
import { Card, Pill, Row } from '../../../components/ui';
import { useDraftValue } from '../../../hooks/useDraftValue';
import { useTagReadStatus } from '../../../hooks/useTagReadStatus';

interface Props {
  draftId: string;
}

export const DraftCard: FC<Props> = ({ draftId }) => {
  const navigation = useNavigation();
  const facilityName = useDraftValue(draftId, draft => draft.facilityName);
  const { valid, text } = useTagReadStatus(draftId);

  return (
    <Card onPress={() => navigation.navigate('ReportEditor', { draftId })}>
      <Row
        heading
        title={facilityName ?? ''}
        detail={text}
        trailing={
          <Pill
            icon={Pencil}
            text="Draft"
            tone={valid ? 'neutral' : 'waiting'}
          />
        }
      />
    </Card>
  );
};
