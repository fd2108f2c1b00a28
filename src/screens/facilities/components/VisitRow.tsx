import type { Visit } from '@doorpost/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { WorkRows } from '../../../components/report/WorkCard';
import { Button, Text, Touchable } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsAdmin } from '../../../redux/account/selectors';
import { formatMoment } from '../../../text/time';
import { joinDetails } from '../../../text/words';
import { theme } from '../../../theme';

interface Props {
  visit: Visit;
}

function summarize({ entries, consumables }: Visit): string {
  return [
    ...entries.filter(entry => entry.done).map(entry => entry.title),
    ...consumables.map(consumable => consumable.name),
  ].join(', ');
}

/** One report in a line or two. A tap unfolds its comments and quantities. */
export const VisitRow: FC<Props> = ({ visit }) => {
  const navigation = useNavigation();
  const now = useNow();
  const isAdmin = useAppSelector(selectIsAdmin);
  const [open, setOpen] = useState(false);
  const Chevron = open ? ChevronUp : ChevronDown;

  return (
    <>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.summary}
      >
        <View style={theme.layout.fill}>
          <Text variant="strong">
            {joinDetails(formatMoment(visit.submittedAt, now), visit.userName)}
          </Text>
          {!open && (
            <Text variant="note" numberOfLines={2}>
              {summarize(visit)}
            </Text>
          )}
        </View>
        <Chevron color={theme.colors.textSecondary} size={22} />
      </Touchable>
      {open && (
        <View style={styles.work}>
          <WorkRows entries={visit.entries} consumables={visit.consumables} />
          {isAdmin && (
            <Button
              small
              look="tinted"
              icon={FileText}
              title="Open report"
              onPress={() =>
                navigation.navigate('ReportDetail', { reportId: visit.id })
              }
            />
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The target reaches from one divider to the next.
  summary: {
    ...theme.layout.row,
    gap: theme.spacing.md,
    minHeight: theme.size.target,
    marginVertical: -theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
  work: {
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    borderRadius: theme.radius.field,
    backgroundColor: theme.colors.surface,
  },
});
