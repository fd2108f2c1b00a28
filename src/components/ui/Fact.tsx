import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  /** Cuts long text short, where a tap shows it in full. */
  lines?: number;
}

/** A labelled value. Several share the width of a row. */
export const Fact: FC<Props> = ({ label, value, lines }) => (
  <View style={styles.fact}>
    <Text variant="caption">{label}</Text>
    <Text variant="value" numberOfLines={lines}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  fact: { flex: 1, gap: 2 },
});
