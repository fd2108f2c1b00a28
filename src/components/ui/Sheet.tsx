import X from 'lucide-react-native/icons/x';
import { useEffect, type FC, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
}

/** A bottom sheet. iOS shows one modal at a time, so a sheet never opens another. */
export const Sheet: FC<SheetProps & { children: ReactNode }> = ({
  visible,
  title,
  onClose,
  children,
}) => {
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + theme.spacing.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={theme.layout.cover}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: Math.max(bottom, theme.spacing.lg) },
          ]}
        >
          <View style={styles.header}>
            <Text
              variant="title"
              role="heading"
              numberOfLines={3}
              style={theme.layout.fill}
            >
              {title}
            </Text>
            <IconButton
              bare
              icon={X}
              label="Close"
              color="textSecondary"
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: theme.colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    gap: theme.spacing.sm,
    width: '100%',
    maxWidth: theme.size.column,
    paddingTop: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg + theme.spacing.xs,
    borderTopLeftRadius: theme.radius.dock,
    borderTopRightRadius: theme.radius.dock,
    backgroundColor: theme.colors.surface,
  },
  header: { ...theme.layout.row, marginRight: -theme.spacing.md },
});
