import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../../components/HeroCard';
import { Text } from '../../../components/ui';
import { theme } from '../../../theme';
import { DoorpostMark } from '../../../components/DoorpostMark';
import { formatPeriod } from '../planText';
import type { PlanAnswer } from '../usePlan';

export const PlanHero: FC<PlanAnswer> = ({ plan, failed }) => (
  <HeroCard style={styles.hero}>
    <View style={styles.top}>
      <View style={theme.layout.fill}>
        <Text variant="title" role="heading" color="onPrimary">
          {plan?.title ?? 'Doorpost'}
        </Text>
        <Text color="onPrimary">
          One subscription opens the app for your whole team.
        </Text>
      </View>
      <DoorpostMark />
    </View>
    {plan ? (
      <View>
        <View accessible style={styles.price}>
          <Text variant="brand" color="onPrimary">
            {plan.price}
          </Text>
          <Text variant="heading" color="onPrimary">
            {formatPeriod(plan.period)}
          </Text>
        </View>
        <Text color="onPrimary">Renews until you cancel</Text>
      </View>
    ) : (
      <Text color="onPrimary">
        {failed
          ? 'The price is not available just now.'
          : 'Asking the store for the price…'}
      </Text>
    )}
  </HeroCard>
);

const styles = StyleSheet.create({
  hero: { minHeight: 216 },
  top: { flexDirection: 'row', gap: theme.spacing.sm },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.spacing.sm,
  },
});
