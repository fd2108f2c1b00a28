import type { ReportDetail } from '@doorpost/domain';
import { isSameDay } from 'date-fns/isSameDay';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Nfc from 'lucide-react-native/icons/nfc';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, Notice, Row, Text } from '../../../components/ui';
import { formatTimeOfDay, formatDay } from '../../../text/time';
import { theme } from '../../../theme';
import {
  caveatsOf,
  describePosition,
  describeReceipt,
  describeSigning,
  wasSignedBeforeRead,
} from '../proofText';
import { VerdictPill } from './VerdictPill';

interface Props {
  report: ReportDetail;
}

const PIN_TONES = {
  onSite: 'primary',
  away: 'waiting',
  noPosition: 'neutral',
} as const;

/** A time, with its day unless that is the report's own. */
const Stamp: FC<Props & { time: string }> = ({ report, time }) => (
  <View style={styles.stamp}>
    <Text variant="detail">{formatTimeOfDay(time)}</Text>
    {!isSameDay(time, report.submittedAt) && (
      <Text variant="note">{formatDay(time, report.submittedAt)}</Text>
    )}
  </View>
);

export const ProofCard: FC<Props> = ({ report }) => (
  <Card>
    <View style={styles.heading}>
      <Text variant="heading" role="heading" style={theme.layout.fill}>
        Proof of presence
      </Text>
      <VerdictPill presence={report.presence} />
    </View>
    <Row
      leading={<IconTile icon={Nfc} />}
      title={`Tag read by ${report.userName}`}
      detail={report.tagUid}
      trailing={<Stamp report={report} time={report.tagReadAt} />}
    />
    <Row
      leading={
        <IconTile icon={MapPin} tone={PIN_TONES[report.presence.verdict]} />
      }
      {...describePosition(report)}
    />
    <Row
      leading={<IconTile icon={PenLine} />}
      title={wasSignedBeforeRead(report) ? 'Submitted' : 'Signed and submitted'}
      detail={describeSigning(report)}
      trailing={<Stamp report={report} time={report.submittedAt} />}
    />
    <Row
      leading={<IconTile icon={CloudCheck} />}
      title="Received by the office"
      detail={describeReceipt(report)}
      trailing={<Stamp report={report} time={report.receivedAt} />}
    />
    {caveatsOf(report).map(caveat => (
      <Notice key={caveat} tone="waiting" text={caveat} />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  heading: { ...theme.layout.row, gap: theme.spacing.sm },
  stamp: { alignItems: 'flex-end' },
});
