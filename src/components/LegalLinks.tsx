import type { FC } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useRuntime } from '../hooks/useRuntime';
import { theme } from '../theme';
import { showToast, Text, Touchable } from './ui';

const open = (url: string): Promise<void> =>
  Linking.openURL(url).catch(() =>
    showToast('This page could not be opened', url, 'failed'),
  );

const Link: FC<{ title: string; url: string }> = ({ title, url }) => (
  <Touchable role="link" onPress={() => open(url)} style={styles.link}>
    <Text variant="value" color="primary" style={styles.title}>
      {title}
    </Text>
  </Touchable>
);

export const LegalLinks: FC = () => {
  const { termsUrl, privacyUrl } = useRuntime().settings;
  return (
    <View style={styles.links}>
      <Link title="Terms of use" url={termsUrl} />
      <Link title="Privacy policy" url={privacyUrl} />
    </View>
  );
};

const styles = StyleSheet.create({
  links: { ...theme.layout.row, flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    ...theme.layout.center,
    minHeight: theme.size.target,
    paddingHorizontal: theme.spacing.md,
  },
  title: { textDecorationLine: 'underline' },
});
