import { MAX_COMMENT_LENGTH, type TaskEntry } from '@doorpost/domain';
import Check from 'lucide-react-native/icons/check';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import {
  Divider,
  IconButton,
  Pill,
  Text,
  Touchable,
} from '../../../components/ui';
import { useDraftValue } from '../../../hooks/useDraftValue';
import { useAppDispatch } from '../../../hooks/useStore';
import { entryEdited } from '../../../redux/drafts/slice';
import { theme } from '../../../theme';
import type { OfferedTask } from '../../../types/draft';
import { CardSlice } from './CardSlice';
import { NoteInput } from './NoteInput';

interface Props {
  draftId: string;
  task: OfferedTask;
  /** From whoever planned the task. */
  note?: string | null;
  last: boolean;
}

export const TaskRow = memo<Props>(({ draftId, task, note, last }) => {
  const dispatch = useAppDispatch();
  const { done = false, comment = '' } =
    useDraftValue(draftId, draft => draft.entries[task.key]) ?? {};
  const [commenting, setCommenting] = useState(false);
  const planned = task.fromPlannedTaskId !== null;

  const edit = (change: Partial<TaskEntry>): void => {
    dispatch(entryEdited({ draftId, task, newId: uuid(), change }));
  };

  return (
    <CardSlice last={last} highlighted={planned}>
      <Divider />
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={task.title}
          aria-checked={done}
          accessibilityHint={[planned && 'Planned', note, comment]
            .filter(Boolean)
            .join('. ')}
          onPress={() => edit({ done: !done })}
          style={styles.toggle}
        >
          <View style={[styles.box, done && styles.ticked]}>
            {done && (
              <Check
                color={theme.colors.onPrimary}
                size={18}
                strokeWidth={2.5}
              />
            )}
          </View>
          <View style={styles.words}>
            <View style={styles.title}>
              <Text variant="strong" style={theme.layout.shrink}>
                {task.title}
              </Text>
              {planned && <Pill tone="primary" text="Planned" />}
            </View>
            {note ? <Text variant="note">{note}</Text> : null}
            {comment && !commenting ? (
              <Text variant="note" color="primary">
                {comment}
              </Text>
            ) : null}
          </View>
        </Touchable>
        <IconButton
          bare
          icon={comment ? MessageSquareText : MessageSquarePlus}
          color={comment || commenting ? 'primary' : 'textSecondary'}
          label={`${comment ? 'Edit the' : 'Add a'} comment on ${task.title}`}
          onPress={() => setCommenting(!commenting)}
        />
      </View>
      {commenting && (
        <View style={styles.comment}>
          <NoteInput
            aria-label={`Comment on ${task.title}`}
            placeholder="What should the office know?"
            autoFocus
            value={comment}
            maxLength={MAX_COMMENT_LENGTH}
            onChangeText={text => edit({ comment: text })}
          />
        </View>
      )}
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  row: { ...theme.layout.row, marginRight: -13 },
  toggle: {
    ...theme.layout.row,
    flex: 1,
    gap: theme.spacing.md,
    minHeight: theme.size.mainTarget,
    paddingVertical: 10,
  },
  box: {
    ...theme.layout.center,
    width: 28,
    height: 28,
    borderWidth: 2,
    borderColor: theme.colors.controlLine,
    borderRadius: 9,
  },
  ticked: {
    borderColor: theme.colors.primary,
    backgroundColor: theme.colors.primary,
  },
  words: { flex: 1, gap: 2 },
  title: {
    ...theme.layout.row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: theme.spacing.xs,
  },
  comment: { paddingBottom: theme.spacing.lg },
});
