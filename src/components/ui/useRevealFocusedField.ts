import { useCallback, useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { theme } from '../../theme';

type RevealProps = Pick<
  ScrollViewProps,
  'scrollViewRef' | 'onScroll' | 'onLayout' | 'onContentSizeChange'
>;

/** Props that make a scroll view keep its focused field clear of the keyboard and the dock. */
export function useRevealFocusedField(): RevealProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const offset = useRef(0);

  const reveal = useCallback(() => {
    if (!Keyboard.isVisible()) {
      return;
    }
    const scrollView = scrollViewRef.current;
    TextInput.State.currentlyFocusedInput()?.measureInWindow(
      (_fieldX, fieldY, _fieldWidth, fieldHeight) => {
        scrollView
          ?.getNativeScrollRef()
          ?.measureInWindow((_x, y, _width, height) => {
            const visibleBottom =
              y + height - theme.radius.dock - theme.spacing.lg;
            const hidden = fieldY + fieldHeight - visibleBottom;
            // A screen further back in the stack measures as nothing.
            if (height > 0 && hidden > 0) {
              scrollView.scrollTo({ y: offset.current + hidden });
            }
          });
      },
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', reveal);
    return () => subscription.remove();
  }, [reveal]);

  return {
    scrollViewRef: scrollViewRef as RefObject<ScrollView>,
    onScroll: event => {
      offset.current = event.nativeEvent.contentOffset.y;
    },
    onLayout: reveal,
    onContentSizeChange: reveal,
  };
}
