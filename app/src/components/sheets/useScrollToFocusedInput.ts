import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollViewInstance, TextInput, type ViewInstance } from 'react-native';

import { spacing } from '../../theme/tokens';

/** The keyboard shrinks a tall sheet, which would leave an input near its end out of view. */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        // The margin keeps the input's label in view.
        scrollViewRef.current?.scrollTo({ y: top - spacing.huge }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
