import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { FC, ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { theme } from '../../theme';
import { Card } from './Card';
import { Column } from './Column';
import { IconTile } from './IconTile';
import { Row } from './Row';

type ToastTone = 'good' | 'failed';

/** Confirms what the user has just done. An error belongs beside its cause, where there is one. */
export function showToast(
  title: string,
  detail = '',
  tone: ToastTone = 'good',
): void {
  Toast.show({ text1: title, text2: detail, props: { tone } });
  AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
}

function renderToast({
  text1,
  text2,
  isVisible,
  props,
}: ToastConfigParams<{ tone: ToastTone }>): ReactElement {
  const icon = props.tone === 'failed' ? CircleAlert : CircleCheck;
  return (
    <Column aria-hidden={!isVisible}>
      <Card style={styles.toast}>
        <Row
          title={text1 ?? ''}
          detail={text2}
          leading={<IconTile icon={icon} tone={props.tone} />}
        />
      </Card>
    </Column>
  );
}

const CONFIG: ToastConfig = { success: renderToast };

// Above the dock, where it hides neither the header's buttons nor the main action.
const DOCK_CLEARANCE = 92;

export const ToastHost: FC = () => (
  <Toast
    config={CONFIG}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + DOCK_CLEARANCE}
  />
);

const styles = StyleSheet.create({
  toast: {
    padding: theme.spacing.md,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
});
