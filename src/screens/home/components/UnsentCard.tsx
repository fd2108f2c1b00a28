import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Card, Touchable } from '../../../components/ui';
import { theme } from '../../../theme';
import type { QueueItem } from '../../../types/queue';
import { DeliveryStatus } from '../../../components/queue/DeliveryStatus';
import { DeliveryTrouble } from '../../../components/queue/DeliveryTrouble';

interface Props {
  item: QueueItem;
}

export const UnsentCard = memo<Props>(({ item }) => {
  const navigation = useNavigation();
  return (
    <Card>
      {item.kind === 'report' ? (
        <Touchable
          hitSlop={theme.spacing.md}
          onPress={() =>
            navigation.navigate('UnsentReport', { reportId: item.id })
          }
        >
          <DeliveryStatus title={item.facilityName} item={item} />
        </Touchable>
      ) : (
        <DeliveryStatus title={item.facility.name} item={item} />
      )}
      <DeliveryTrouble item={item} />
    </Card>
  );
});
