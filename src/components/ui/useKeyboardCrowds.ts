import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const LOW_WINDOW = 500;

function subscribe(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** True while the keyboard leaves room for little but the field, as on a phone held sideways. */
export function useKeyboardCrowds(): boolean {
  const isLow = useWindowDimensions().height < LOW_WINDOW;
  return useSyncExternalStore(subscribe, () => isLow && Keyboard.isVisible());
}
