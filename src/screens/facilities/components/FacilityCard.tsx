import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeliveryPill } from '../../../components/queue/DeliveryPill';
import { Card, Divider, Pill, Row, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectQueueItem } from '../../../redux/queue/selectors';
import { theme } from '../../../theme';
import type { ListedFacility } from '../../../redux/catalog/facilityList';
import { selectOpenPlansAt } from '../../../redux/catalog/facilitySelectors';

const FacilityPill: FC<{ facilityId: string }> = ({ facilityId }) => {
  const delivery = useAppSelector(
    state => selectQueueItem(state, facilityId)?.status,
  );
  const planned = useAppSelector(
    state => selectOpenPlansAt(state, facilityId).length,
  );

  if (delivery) {
    return <DeliveryPill status={delivery} />;
  }
  return (
    planned > 0 && (
      <Pill icon={CalendarClock} tone="primary" text={`${planned} planned`} />
    )
  );
};

interface Props {
  facility: ListedFacility;
  selected: boolean;
  onOpen(facilityId: string): void;
}

export const FacilityCard = memo<Props>(({ facility, selected, onOpen }) => (
  <Card selected={selected} onPress={() => onOpen(facility.id)}>
    <Row
      heading
      lines={2}
      title={facility.name}
      detail={facility.customerName}
      trailing={<FacilityPill facilityId={facility.id} />}
    />
    <Divider />
    <View style={styles.address}>
      <MapPin color={theme.colors.primary} size={16} />
      <Text
        variant="value"
        numberOfLines={2}
        color={facility.address ? 'text' : 'textSecondary'}
        style={theme.layout.fill}
      >
        {facility.address || 'No address'}
      </Text>
    </View>
  </Card>
));

const styles = StyleSheet.create({
  address: { ...theme.layout.row, gap: theme.spacing.sm },
});
