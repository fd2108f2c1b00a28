import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** Above a large title, and below any other. */
  subtitle?: string;
  /** For a tab's own screen. */
  large?: boolean;
  onBack?(): void;
  onClose?(): void;
  /** Buttons or a pill, at the far end. */
  children?: ReactNode;
}

const ONE_LINE = {
  numberOfLines: 1,
  maxFontSizeMultiplier: theme.maxTextScale.chrome,
};

export const Header: FC<Props> = ({
  title,
  subtitle,
  large,
  onBack,
  onClose,
  children,
}) => (
  <Column style={styles.header}>
    {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
    {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
    <View style={[theme.layout.fill, large && styles.subtitleFirst]}>
      <Text role="heading" variant={large ? 'display' : 'title'} {...ONE_LINE}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="detail" {...ONE_LINE}>
          {subtitle}
        </Text>
      ) : null}
    </View>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  header: {
    ...theme.layout.row,
    gap: theme.spacing.md,
    minHeight: theme.size.target + 2 * theme.spacing.sm,
    paddingVertical: theme.spacing.sm,
  },
  subtitleFirst: { flexDirection: 'column-reverse' },
});
