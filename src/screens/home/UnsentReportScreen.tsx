import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { FC } from 'react';
import { NextVisitCard } from '../../components/report/NextVisitCard';
import { SignatureCard } from '../../components/report/SignatureCard';
import { WorkCard } from '../../components/report/WorkCard';
import {
  Body,
  Button,
  Card,
  Header,
  Message,
  Screen,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { selectQueueItem } from '../../redux/queue/selectors';
import { formatDate } from '../../text/time';
import { joinDetails } from '../../text/words';
import type { ScreenProps } from '../../types/routes';
import { DeliveryStatus } from '../../components/queue/DeliveryStatus';
import { DeliveryTrouble } from '../../components/queue/DeliveryTrouble';

export const UnsentReportScreen: FC<ScreenProps<'UnsentReport'>> = ({
  navigation,
  route,
}) => {
  const item = useAppSelector(state =>
    selectQueueItem(state, route.params.reportId),
  );

  // A report leaves the queue only by being delivered.
  if (item?.kind !== 'report') {
    return (
      <Screen
        dock={<Button title="Back to Home" onPress={navigation.goBack} />}
      >
        <Body>
          <Message
            icon={CloudCheck}
            tone="good"
            title="Synced"
            text="This report has just reached the office."
          />
        </Body>
      </Screen>
    );
  }

  const { report } = item;
  return (
    <Screen>
      <Header
        title={item.facilityName}
        subtitle={joinDetails(
          item.customerName,
          formatDate(report.submittedAt),
        )}
        onBack={navigation.goBack}
      />
      <Body tabIndex={0}>
        <Card>
          <DeliveryStatus title="Not sent yet" item={item} />
          <DeliveryTrouble item={item} />
        </Card>
        <WorkCard entries={report.entries} consumables={report.consumables} />
        <NextVisitCard plans={item.plans} />
        <SignatureCard
          signature={report.signature}
          submittedAt={report.submittedAt}
        />
      </Body>
    </Screen>
  );
};
