import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
}

/** A labelled value. Several share the width of a row. */
export const Fact: FC<Props> = ({ label, value }) => (
  <View style={styles.fact}>
    <Text variant="caption">{label}</Text>
    <Text variant="value">{value}</Text>
  </View>
);

const styles = StyleSheet.create({
  fact: { flex: 1, gap: 2 },
});
