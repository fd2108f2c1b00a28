import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../../components/HeroCard';
import { Text } from '../../../components/ui';
import { theme } from '../../../theme';
import { DoorpostMark } from './DoorpostMark';

export const Welcome: FC = () => (
  <HeroCard style={styles.hero}>
    <DoorpostMark />
    <View style={styles.words}>
      <Text variant="brand" role="heading" color="onPrimary">
        Doorpost
      </Text>
      <Text color="onPrimary">
        Read the tag, tick off the work and get it signed, with or without a
        signal.
      </Text>
    </View>
  </HeroCard>
);

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    maxHeight: 520,
    marginTop: theme.spacing.sm,
    padding: theme.spacing.xl,
  },
  words: { gap: theme.spacing.xs, maxWidth: 320 },
});
