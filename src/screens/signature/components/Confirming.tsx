import type { ReportWork } from '@doorpost/domain';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Package from 'lucide-react-native/icons/package';
import type { FC, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text, type Icon } from '../../../components/ui';
import { formatAmount, joinDetails } from '../../../text/words';
import { theme } from '../../../theme';

interface Props {
  work: ReportWork;
}

const mark = (MarkIcon: Icon): ReactElement => (
  <View style={styles.mark}>
    <MarkIcon color={theme.colors.primary} size={18} />
  </View>
);

export const Confirming: FC<Props> = ({ work }) => (
  <Card style={styles.card}>
    <Text variant="label" role="heading">
      You are confirming
    </Text>
    {work.entries.map(({ id, title, done, comment }) => (
      <Row
        key={id}
        leading={mark(done ? Check : Minus)}
        title={title}
        detail={joinDetails(!done && 'Not done', comment)}
      />
    ))}
    {work.consumables.map(consumable => (
      <Row
        key={consumable.id}
        leading={mark(Package)}
        title={`${consumable.name}, ${formatAmount(consumable)}`}
      />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: theme.spacing.sm },
  mark: { alignSelf: 'flex-start', marginTop: 1 },
});
