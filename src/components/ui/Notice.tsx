import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Tone } from '../../theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Icon;
  action?: { title: string; onPress(): void };
}

/** A message within a screen. It reports a failure unless `tone` says otherwise. */
export const Notice: FC<Props> = ({
  text,
  tone = 'failed',
  icon: NoticeIcon = CircleAlert,
  action,
}) => {
  const { text: color, fill } = theme.tones[tone];
  const isFailure = tone === 'failed';

  useAnnouncement(isFailure ? text : null);

  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <View>
        <NoticeIcon color={color} size={20} />
      </View>
      <Text
        variant="value"
        role={isFailure ? 'alert' : undefined}
        style={[styles.text, { color }]}
      >
        {text}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          hitSlop={theme.spacing.xs}
          style={styles.action}
        >
          <Text variant="action" style={{ color }}>
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    ...theme.layout.row,
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.button,
  },
  text: { flex: 1, paddingVertical: theme.spacing.xs },
  action: {
    ...theme.layout.center,
    marginRight: -theme.spacing.sm,
    minHeight: theme.size.target - 2 * theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.surface,
  },
});
