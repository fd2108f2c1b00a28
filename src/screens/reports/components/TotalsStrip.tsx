import type { ReportTotals } from '@doorpost/domain';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../../components/ui';
import { theme } from '../../../theme';
import { ThreeColumns } from './ThreeColumns';

interface TotalProps {
  count: number | undefined;
  one: string;
  many: string;
}

const Total: FC<TotalProps> = ({ count, one, many }) => {
  const figure = count?.toLocaleString('en-GB') ?? '–';
  const unit = count === 1 ? one : many;
  return (
    <View
      accessible
      role="group"
      aria-label={`${figure} ${unit}`}
      style={theme.layout.fill}
    >
      <Text
        variant="title"
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {figure}
      </Text>
      <Text variant="detail" numberOfLines={1} adjustsFontSizeToFit>
        {unit}
      </Text>
    </View>
  );
};

interface Props {
  totals: ReportTotals | undefined;
}

export const TotalsStrip: FC<Props> = ({ totals }) => (
  <Card style={styles.strip}>
    <ThreeColumns>
      <Total count={totals?.reports} one="report" many="reports" />
      <Total count={totals?.tasksDone} one="task done" many="tasks done" />
      <Total count={totals?.facilities} one="facility" many="facilities" />
    </ThreeColumns>
  </Card>
);

const styles = StyleSheet.create({
  strip: { paddingVertical: theme.spacing.md },
});
