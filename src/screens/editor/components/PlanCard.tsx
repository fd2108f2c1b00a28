import { MAX_COMMENT_LENGTH } from '@doorpost/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, IconTile, Row } from '../../../components/ui';
import { useDraftValue } from '../../../hooks/useDraftValue';
import { useAppDispatch } from '../../../hooks/useStore';
import { planEdited, planRemoved } from '../../../redux/drafts/slice';
import { theme } from '../../../theme';
import { NoteInput } from './NoteInput';

interface Props {
  draftId: string;
  id: string;
}

export const PlanCard = memo<Props>(({ draftId, id }) => {
  const dispatch = useAppDispatch();
  const plan = useDraftValue(draftId, draft =>
    draft.plans.find(other => other.id === id),
  );

  if (!plan) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Row
          title={plan.title}
          detail={plan.groupName}
          leading={<IconTile icon={CalendarClock} />}
          trailing={
            <IconButton
              bare
              icon={Trash}
              color="textSecondary"
              label={`Remove ${plan.title}`}
              onPress={() => dispatch(planRemoved({ draftId, id }))}
            />
          }
        />
      </View>
      <NoteInput
        aria-label={`Note on ${plan.title}`}
        placeholder="Note for the next visit (optional)"
        value={plan.note}
        maxLength={MAX_COMMENT_LENGTH}
        onChangeText={note =>
          dispatch(planEdited({ draftId, plan: { ...plan, note } }))
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: theme.spacing.md },
  heading: { marginRight: -theme.spacing.sm },
});
