import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineNote } from '../../../components/OfflineNote';
import { Text } from '../../../components/ui';
import { countOf } from '../../../text/words';
import { theme } from '../../../theme';

interface Props {
  shown: number;
  total: number;
}

export const FacilityCount: FC<Props> = ({ shown, total }) => {
  if (shown === 0) {
    return null;
  }
  const all = countOf(total, 'facility', 'facilities');
  return (
    <View style={styles.count}>
      <OfflineNote text="This is the list from the last sync." />
      <Text variant="detail" aria-live="polite">
        {shown === total ? all : `${shown} of ${all}`}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  count: { gap: theme.spacing.md },
});
