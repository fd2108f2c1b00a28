import type { ReportDetail } from '@doorpost/domain';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { NextVisitCard } from '../../../components/report/NextVisitCard';
import { SignatureCard } from '../../../components/report/SignatureCard';
import { WorkCard } from '../../../components/report/WorkCard';
import { theme } from '../../../theme';
import { DetailsCard } from './DetailsCard';
import { PositionCard } from './PositionCard';
import { ProofCard } from './ProofCard';

interface Props {
  report: ReportDetail;
  twoColumns?: boolean;
}

export const ReportContent: FC<Props> = ({ report, twoColumns }) => {
  const proof = <ProofCard report={report} />;
  const work = (
    <>
      <WorkCard entries={report.entries} consumables={report.consumables} />
      <NextVisitCard plans={report.plannedTasks} />
      <SignatureCard
        signature={report.signature}
        submittedAt={report.submittedAt}
      />
    </>
  );
  const background = (
    <>
      <PositionCard report={report} />
      <DetailsCard report={report} />
    </>
  );

  return twoColumns ? (
    <View style={styles.columns}>
      <View style={styles.column}>
        {proof}
        {background}
      </View>
      <View style={styles.column}>{work}</View>
    </View>
  ) : (
    <>
      {proof}
      {work}
      {background}
    </>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: theme.spacing.md },
  column: { flex: 1, gap: theme.spacing.md },
});
