import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../../components/HeroCard';
import { Text } from '../../../components/ui';
import { theme } from '../../../theme';
import { formatPeriod } from '../planText';
import type { PlanAnswer } from '../usePlan';

export const PlanHero: FC<PlanAnswer> = ({ plan, failed }) => (
  <HeroCard style={styles.hero}>
    <Text variant="title" role="heading" color="onPrimary">
      {plan?.title ?? 'Doorpost subscription'}
    </Text>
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
        <Text color="onPrimary">For your whole organization</Text>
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
  hero: { flexGrow: 1, minHeight: 160, maxHeight: 320 },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.spacing.sm,
  },
});
