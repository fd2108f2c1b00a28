import ListChecks from 'lucide-react-native/icons/list-checks';
import Nfc from 'lucide-react-native/icons/nfc';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../../components/HeroCard';
import { Text } from '../../../components/ui';
import { theme } from '../../../theme';
import { DoorpostMark } from '../../../components/DoorpostMark';

const STEPS = [
  { StepIcon: Nfc, text: 'Read the tag at the door' },
  { StepIcon: ListChecks, text: 'Tick off the work' },
  { StepIcon: PenLine, text: 'Get it signed, even offline' },
];

export const Welcome: FC = () => (
  <HeroCard style={styles.hero}>
    <DoorpostMark />
    <View style={styles.words}>
      <Text variant="brand" role="heading" color="onPrimary">
        Doorpost
      </Text>
      {STEPS.map(({ StepIcon, text }) => (
        <View key={text} style={styles.step}>
          <StepIcon color={theme.colors.onPrimary} size={20} />
          <Text variant="strong" color="onPrimary" style={theme.layout.fill}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  </HeroCard>
);

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    gap: theme.spacing.sm,
    maxHeight: 520,
    marginTop: theme.spacing.sm,
    padding: theme.spacing.xl,
  },
  words: { gap: theme.spacing.sm },
  step: { ...theme.layout.row, gap: theme.spacing.md },
});
