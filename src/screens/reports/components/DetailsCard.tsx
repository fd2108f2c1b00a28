import type { ReportDetail } from '@doorpost/domain';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../../components/ui';
import { formatTimeOfDay, formatDate } from '../../../text/time';
import { theme } from '../../../theme';

interface Props {
  report: ReportDetail;
}

const inFull = (time: string): string =>
  `${formatDate(time)}, ${formatTimeOfDay(time)}`;

/** The automatic fields, unshortened and ready to be copied. */
export const DetailsCard: FC<Props> = ({ report }) => {
  const fields = {
    Facility: report.facilityName,
    Address: report.facilityAddress || 'Not given',
    Customer: report.customerName,
    Caretaker: report.userName,
    Started: inFull(report.startedAt),
    Submitted: inFull(report.submittedAt),
    'Report ID': report.id,
  };
  return (
    <Card>
      <Text variant="heading" role="heading">
        Details
      </Text>
      {Object.entries(fields).map(([label, value]) => (
        <View key={label} style={styles.field}>
          <Text variant="detail" style={styles.label}>
            {label}
          </Text>
          <Text variant="value" selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: theme.spacing.md,
  },
  label: { minWidth: 72 },
  value: { flex: 1 },
});
