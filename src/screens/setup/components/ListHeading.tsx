import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineNote } from '../../../components/OfflineNote';
import { Button, Text } from '../../../components/ui';
import { theme } from '../../../theme';
import type { SetupRoutes } from '../../../types/routes/setup';

interface Props {
  summary: string;
  reorder?: SetupRoutes['Reorder'];
}

export const ListHeading: FC<Props> = ({ summary, reorder }) => {
  const { navigate } = useNavigation();
  return (
    <View style={styles.heading}>
      <View style={styles.line}>
        <Text variant="detail" style={theme.layout.fill}>
          {summary}
        </Text>
        {reorder && reorder.rows.length > 1 && (
          <Button
            small
            look="plain"
            icon={ArrowDownUp}
            title="Reorder"
            onPress={() => navigate('Reorder', reorder)}
            style={styles.reorder}
          />
        )}
      </View>
      <OfflineNote text="Changes to Setup need a connection." />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: theme.spacing.md },
  // The line is as high as its button, which already leaves room below.
  line: {
    ...theme.layout.row,
    minHeight: theme.size.target,
    marginBottom: -theme.spacing.md,
  },
  reorder: { paddingRight: 0 },
});
