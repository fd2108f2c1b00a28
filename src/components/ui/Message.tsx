import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Tone } from '../../theme';
import type { Icon } from './icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface MessageProps {
  icon: Icon;
  title: string;
  text: string;
  tone?: Tone;
  /** The next step, as a button. */
  children?: ReactNode;
}

/** Fills a screen or a list that has nothing else to show. */
export const Message: FC<MessageProps> = ({
  icon,
  title,
  text,
  tone,
  children,
}) => (
  <View style={styles.message}>
    <IconTile icon={icon} tone={tone} large />
    <View style={styles.words}>
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      <Text color="textSecondary" centered>
        {text}
      </Text>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  message: {
    ...theme.layout.center,
    flexGrow: 1,
    gap: theme.spacing.lg,
    padding: theme.spacing.lg,
  },
  words: { gap: theme.spacing.sm, width: '100%', maxWidth: 340 },
});
