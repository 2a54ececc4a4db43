import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

// Leaves room for the field's label.
const FIELD_MARGIN = 40;

/** The keyboard shrinks a sheet, and iOS does not then scroll to the focused field. */
export function useFocusedFieldScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (contentRef.current && Boolean(input)) {
        input.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, y - FIELD_MARGIN) }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return { scrollRef, contentRef };
}
