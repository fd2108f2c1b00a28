import { Fragment, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Pill, Row, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useStore';
import { formatDay } from '../../../text/time';
import { joinDetails } from '../../../text/words';
import { theme } from '../../../theme';
import { selectOpenPlansAt } from '../../../redux/catalog/facilitySelectors';

interface Props {
  facilityId: string;
}

export const PlansCard: FC<Props> = ({ facilityId }) => {
  const now = useNow();
  const plans = useAppSelector(state => selectOpenPlansAt(state, facilityId));

  return (
    <Card>
      <View style={theme.layout.row}>
        <Text variant="heading" role="heading" style={theme.layout.fill}>
          Planned tasks
        </Text>
        {plans.length > 0 && (
          <Pill tone="primary" text={`${plans.length} open`} />
        )}
      </View>
      {plans.length === 0 && (
        <Text color="textSecondary">
          Nothing is planned for the next visit.
        </Text>
      )}
      {plans.map(plan => (
        <Fragment key={plan.id}>
          <Divider />
          <View style={styles.plan}>
            <Row
              title={plan.title}
              detail={joinDetails(plan.groupName, plan.note)}
            />
            <Text variant="caption">
              {`Planned on ${formatDay(plan.plannedAt, now)} by ${plan.plannedByName}`}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  plan: { gap: theme.spacing.xs },
});
