import Nfc from 'lucide-react-native/icons/nfc';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Fact, Notice, Text } from '../../../components/ui';
import { useDraftValue } from '../../../hooks/useDraftValue';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useStore';
import { useTagReadStatus } from '../../../hooks/useTagReadStatus';
import { selectUserName } from '../../../redux/account/selectors';
import { formatDayAndTime } from '../../../text/time';
import { theme } from '../../../theme';

interface Props {
  draftId: string;
}

/** The report's automatic fields. */
export const VisitCard: FC<Props> = ({ draftId }) => {
  const now = useNow();
  const userName = useAppSelector(selectUserName);
  const startedAt = useDraftValue(draftId, draft => draft.startedAt) ?? now;
  const signed = useDraftValue(draftId, draft => draft.strokes.length > 0);
  const tagRead = useTagReadStatus(draftId);
  const tone = theme.tones[tagRead.valid ? 'good' : 'waiting'];

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.facts}>
          <Fact label="Caretaker" value={userName} />
          <Fact label="Started" value={formatDayAndTime(startedAt, now)} />
        </View>
        <View style={[styles.tagRead, { backgroundColor: tone.fill }]}>
          <View>
            <Nfc color={tone.text} size={14} />
          </View>
          <Text
            variant="badge"
            style={[theme.layout.shrink, { color: tone.text }]}
          >
            {tagRead.text}
          </Text>
        </View>
      </Card>
      {signed && (
        <Notice
          tone="waiting"
          icon={PenLine}
          text="This report is signed. Changing it clears the signature."
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: theme.spacing.sm, paddingVertical: theme.spacing.md },
  facts: { flexDirection: 'row', gap: theme.spacing.md },
  tagRead: {
    ...theme.layout.row,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: theme.radius.sm,
  },
});
