import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

const LABEL_HEIGHT = 40;

/**
 * Returns the ref of a `ScrollView` that the keyboard shrinks, and scrolls its focused input back into view.
 * `measureLayout` does not call back for an input outside the view.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      if (!scrollView || !input) return;
      input.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
        scrollView.scrollTo({ y: Math.max(0, top - LABEL_HEIGHT) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
