import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../theme';
import { Card, Message, type MessageProps } from './ui';

/** Fills a tablet's detail pane while the list beside it has nothing to open. */
export const VacantPane: FC<MessageProps> = message => (
  <Card style={styles.pane}>
    <Message tone="neutral" {...message} />
  </Card>
);

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    marginTop: theme.spacing.sm,
    marginRight: theme.spacing.xl,
    marginBottom: theme.radius.dock + theme.spacing.lg,
    marginLeft: theme.spacing.md,
  },
});
