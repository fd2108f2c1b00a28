import type { ComponentProps, FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import { theme } from '../../../theme';

interface Props {
  buttons: ComponentProps<typeof Button>[];
}

/** Small buttons that share a card's width, and stack when large text needs it. */
export const ButtonRow: FC<Props> = ({ buttons }) => (
  <View style={styles.row}>
    {buttons.map(button => (
      <Button
        key={button.title}
        small
        look="tinted"
        style={styles.button}
        {...button}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  button: { flexGrow: 1 },
});
