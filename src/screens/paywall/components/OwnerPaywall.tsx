import CreditCard from 'lucide-react-native/icons/credit-card';
import type { FC } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LegalLinks } from '../../../components/LegalLinks';
import { Button, Notice, Text } from '../../../components/ui';
import { theme } from '../../../theme';
import { renewalTerms } from '../planText';
import { usePlan } from '../usePlan';
import { usePurchase } from '../usePurchase';
import { OutcomeNotice } from './OutcomeNotice';
import { PaywallFrame } from './PaywallFrame';
import { PlanBenefits } from './PlanBenefits';
import { PlanHero } from './PlanHero';

export const OwnerPaywall: FC = () => {
  const { plan, failed, retry } = usePlan();
  const { running, outcome, start } = usePurchase();
  const repeatsFailure = failed && outcome?.status === 'storeUnreachable';

  return (
    <PaywallFrame
      dock={
        <>
          {failed && (
            <Notice
              text="The store cannot be reached."
              action={{ title: 'Retry', onPress: retry }}
            />
          )}
          {outcome && !repeatsFailure && <OutcomeNotice outcome={outcome} />}
          <View style={styles.buttons}>
            <Button
              look="tinted"
              title="Restore"
              busy={running === 'restore'}
              disabled={running === 'purchase'}
              onPress={() => start('restore')}
              style={styles.restore}
            />
            <Button
              icon={CreditCard}
              title="Buy"
              busy={running === 'purchase'}
              disabled={!plan || running === 'restore'}
              onPress={() => start('purchase')}
              style={styles.buy}
            />
          </View>
        </>
      }
    >
      <PlanHero plan={plan} failed={failed} />
      <PlanBenefits />
      <View style={styles.smallPrint}>
        {plan && (
          <Text variant="note" centered>
            {renewalTerms(plan, Platform.OS)}
          </Text>
        )}
        <LegalLinks />
      </View>
    </PaywallFrame>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  restore: { flexGrow: 1 },
  buy: { flexGrow: 4 },
  smallPrint: {
    paddingTop: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
  },
});
