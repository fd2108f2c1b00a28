import { useSyncExternalStore, type FC } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Text } from '../../src/components/ui';
import { theme } from '../../src/theme';
import { BLANK_TAGS, FACILITY_TAGS } from '../demo/places';
import type { TagSimulator } from './tagSimulator';

interface Props {
  simulator: TagSimulator;
}

// An overlay, because iOS would not show a Modal while the app has one open.
export const TagChooser: FC<Props> = ({ simulator }) => {
  const isChoosing = useSyncExternalStore(
    simulator.subscribe,
    simulator.isChoosing,
  );
  if (!isChoosing) {
    return null;
  }
  return (
    <View style={styles.scrim}>
      <View style={styles.panel}>
        <Text variant="heading">This device has no NFC. Choose a tag.</Text>
        <ScrollView contentContainerStyle={styles.tags}>
          {[...FACILITY_TAGS, ...BLANK_TAGS].map(tag => (
            <Button
              key={tag.nfcUid}
              title={tag.name}
              look="tinted"
              small
              onPress={() => simulator.choose(tag)}
            />
          ))}
        </ScrollView>
        <Button title="Cancel" look="plain" onPress={simulator.cancel} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.spacing.lg,
    backgroundColor: theme.colors.scrim,
  },
  panel: {
    maxHeight: '75%',
    gap: theme.spacing.md,
    padding: theme.spacing.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
  tags: { gap: theme.spacing.sm },
});
