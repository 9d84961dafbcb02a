import { useRef, useState } from 'react';
import {
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { Spacing } from '../../../theme';

/** From the top of an input to the top of its field, with a gap. */
const FIELD_LABEL_HEIGHT = 28;

/** Scrolls a panel between its main section and the options below it, and keeps the focused field in view. */
export function usePanelScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [mainSectionHeight, setMainSectionHeight] = useState(0);
  const [isAtOptions, setIsAtOptions] = useState(false);
  const optionsY = Math.min(
    mainSectionHeight + Spacing.sm,
    contentHeight - panelHeight,
  );

  /** The keyboard makes the panel shorter, which can leave the focused field outside it. */
  function revealFocusedField() {
    if (contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y) =>
          scrollRef.current?.scrollTo({
            y: Math.max(0, y - FIELD_LABEL_HEIGHT),
          }),
      );
    }
  }

  const scrollProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 100,
    onContentSizeChange: (_width, height) => setContentHeight(height),
    onScroll: ({ nativeEvent }) =>
      setIsAtOptions(nativeEvent.contentOffset.y > optionsY / 2),
    onLayout({ nativeEvent: { layout } }) {
      if (layout.height < panelHeight) {
        revealFocusedField();
      }
      setPanelHeight(layout.height);
    },
  };

  return {
    scrollRef,
    contentRef,
    scrollProps,
    measureMainSection: ({ nativeEvent }: LayoutChangeEvent) =>
      setMainSectionHeight(nativeEvent.layout.height),
    hasHiddenOptions: panelHeight > 0 && optionsY > Spacing.md,
    isAtOptions,
    toggleOptions: () =>
      scrollRef.current?.scrollTo({ y: isAtOptions ? 0 : optionsY }),
  };
}
