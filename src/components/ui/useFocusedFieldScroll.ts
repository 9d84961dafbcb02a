import { useEffect, useRef } from 'react';
import { Keyboard, Platform, TextInput, type ScrollView } from 'react-native';

/** Does nothing when the focused field is outside `scrollView`. */
export function centerFocusedField(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  viewport?.measure((_x, _y, _width, viewportHeight) =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      viewport,
      (_fieldX, fieldY, _fieldWidth, fieldHeight) =>
        scrollView.scrollTo({
          y: Math.max(0, fieldY - (viewportHeight - fieldHeight) / 2),
        }),
    ),
  );
}

/**
 * Returns the ref for a scroll view that the keyboard makes shorter. Android then keeps the focused
 * field in view by itself; iOS leaves it under the keyboard or the footer.
 */
export function useFocusedFieldScroll() {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (Platform.OS === 'ios') {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        if (scrollRef.current) {
          centerFocusedField(scrollRef.current);
        }
      });
      return () => subscription.remove();
    }
  }, []);
  return scrollRef;
}
