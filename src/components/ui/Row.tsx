import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  /** The first row of a card, in heavier type. */
  heading?: boolean;
  /** Cuts long text short, where a tap shows it in full. */
  lines?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A title over its detail, with an optional icon before it and a pill or value after it. */
export const Row: FC<Props> = ({
  title,
  detail,
  heading,
  lines,
  leading,
  trailing,
}) => (
  <View style={styles.row}>
    {leading}
    <View style={theme.layout.fill}>
      <Text variant={heading ? 'heading' : 'strong'} numberOfLines={lines}>
        {title}
      </Text>
      {detail ? (
        <Text variant={heading ? 'detail' : 'note'} numberOfLines={lines}>
          {detail}
        </Text>
      ) : null}
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: { ...theme.layout.row, gap: theme.spacing.md },
});
