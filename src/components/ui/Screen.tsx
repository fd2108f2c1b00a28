import type { FC, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../theme';
import { Column } from './Column';
import { PageWash } from './PageWash';
import { useDockStyle } from './useDockStyle';
import { useKeyboardCrowds } from './useKeyboardCrowds';

interface Props {
  children?: ReactNode;
  /** The main action. It stays above the keyboard. */
  dock?: ReactNode;
}

export const Screen: FC<Props> = ({ children, dock }) => {
  const { top, left, right } = useSafeAreaInsets();
  const dockStyle = useDockStyle();
  const showsDock = !useKeyboardCrowds() && Boolean(dock);
  // The keyboard covers the home bar, so the dock needs no room for it then.
  const keyboardOffset = showsDock
    ? theme.spacing.md - dockStyle.paddingBottom
    : 0;

  return (
    <View style={styles.screen}>
      <PageWash />
      {/* Edge-to-edge Android does not resize its window for the keyboard either. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={theme.layout.fill}
      >
        <View
          style={[
            theme.layout.fill,
            { paddingTop: top, paddingLeft: left, paddingRight: right },
          ]}
        >
          {children}
        </View>
        {showsDock ? (
          <View style={dockStyle}>
            <Column style={styles.actions}>{dock}</Column>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.page },
  actions: { gap: theme.spacing.sm },
});
