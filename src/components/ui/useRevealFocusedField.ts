import { useCallback, useEffect, useRef, type RefCallback } from 'react';
import {
  Keyboard,
  TextInput,
  type FlatList,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { theme } from '../../theme';

type Scroller =
  ScrollView | Pick<FlatList, 'scrollToOffset' | 'getNativeScrollRef'>;

export interface RevealProps extends Pick<
  ScrollViewProps,
  'onScroll' | 'onLayout' | 'onContentSizeChange'
> {
  ref: RefCallback<Scroller>;
}

function scrollTo(scroller: Scroller, offset: number): void {
  if ('scrollToOffset' in scroller) {
    scroller.scrollToOffset({ offset });
  } else {
    scroller.scrollTo({ y: offset });
  }
}

/** Props that make a ScrollView or a FlatList keep its focused field clear of the keyboard and the dock. */
export function useRevealFocusedField(): RevealProps {
  const scrollerRef = useRef<Scroller>(null);
  const offset = useRef(0);

  const reveal = useCallback(() => {
    const scroller = scrollerRef.current;
    const viewport = Keyboard.isVisible() && scroller?.getNativeScrollRef();
    if (!scroller || !viewport || !('measureInWindow' in viewport)) {
      return;
    }
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
      viewport.measureInWindow((_x, y, _width, height) => {
        const visibleBottom = y + height - theme.radius.dock - theme.spacing.lg;
        const hidden = fieldY + fieldHeight - visibleBottom;
        // Never so far that the field's top goes out of sight.
        const distance = Math.min(hidden, fieldY - y);
        // A screen further back in the stack measures as nothing.
        if (height > 0 && distance > 0) {
          scrollTo(scroller, offset.current + distance);
        }
      });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', reveal);
    return () => subscription.remove();
  }, [reveal]);

  return {
    ref: useCallback(scroller => {
      scrollerRef.current = scroller;
    }, []),
    onScroll: event => {
      offset.current = event.nativeEvent.contentOffset.y;
    },
    onLayout: reveal,
    onContentSizeChange: reveal,
  };
}
