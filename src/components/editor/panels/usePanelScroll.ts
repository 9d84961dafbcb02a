import { useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  ScrollView,
  ScrollViewProps,
} from 'react-native';
import { Spacing } from '../../../theme';
import { centerFocusedField } from '../../ui';

/** Scrolls a panel between its main section and the options below it, and keeps the focused field in view. */
export function usePanelScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [mainSectionHeight, setMainSectionHeight] = useState(0);
  const [isAtOptions, setIsAtOptions] = useState(false);
  const optionsY = Math.min(
    mainSectionHeight + Spacing.sm,
    contentHeight - panelHeight,
  );

  const scrollProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 100,
    onContentSizeChange: (_width, height) => setContentHeight(height),
    onScroll: ({ nativeEvent }) =>
      setIsAtOptions(nativeEvent.contentOffset.y > optionsY / 2),
    onLayout({ nativeEvent: { layout } }) {
      // The keyboard makes the panel shorter, which can leave the focused field outside it.
      if (layout.height < panelHeight && scrollRef.current) {
        centerFocusedField(scrollRef.current);
      }
      setPanelHeight(layout.height);
    },
  };

  return {
    scrollRef,
    scrollProps,
    measureMainSection: ({ nativeEvent }: LayoutChangeEvent) =>
      setMainSectionHeight(nativeEvent.layout.height),
    hasHiddenOptions: panelHeight > 0 && optionsY > Spacing.md,
    isAtOptions,
    toggleOptions: () =>
      scrollRef.current?.scrollTo({ y: isAtOptions ? 0 : optionsY }),
  };
}
