import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';

export const Divider: FC = () => <View style={styles.line} />;

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: theme.colors.hairline },
});
