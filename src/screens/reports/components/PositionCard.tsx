import type { Fix, ReportDetail } from '@doorpost/domain';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { FacilityMap } from '../../../components/map/FacilityMap';
import { Card, Row } from '../../../components/ui';
import { formatCoordinates } from '../../../text/coordinates';
import { theme } from '../../../theme';

interface Props {
  report: ReportDetail;
}

function fixOf({
  deviceLat: latitude,
  deviceLng: longitude,
  deviceAccuracy: accuracy,
}: ReportDetail): Fix | null {
  return latitude === null || longitude === null || accuracy === null
    ? null
    : { latitude, longitude, accuracy };
}

/** A map of where the phone was, or of the facility if the phone could not tell. */
export const PositionCard: FC<Props> = ({ report }) => {
  const fix = fixOf(report);
  const pin = fix ?? {
    latitude: report.facilityLatitude,
    longitude: report.facilityLongitude,
  };
  return (
    <Card style={styles.card}>
      <FacilityMap center={pin} accuracy={fix?.accuracy} style={styles.map} />
      <View style={styles.caption}>
        <Row
          title={fix ? 'Where the phone was' : 'Where the facility is'}
          detail={formatCoordinates(pin)}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  map: {
    borderTopLeftRadius: theme.radius.card - 1,
    borderTopRightRadius: theme.radius.card - 1,
  },
  caption: {
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
});
