import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from '@/lib/theme/metrics';

/** The sheet shrinks above the keyboard, which can leave the focused input below its viewport. */
function revealFocusedInput(scrollView: ScrollView, scrollOffset: number): void {
  scrollView.getNativeScrollRef()?.measureInWindow((_left, viewportTop, _width, viewportHeight) => {
    TextInput.State.currentlyFocusedInput()?.measureInWindow((_inputLeft, inputTop, _inputWidth, inputHeight) => {
      const hiddenHeight = inputTop + inputHeight + spacing.md - (viewportTop + viewportHeight);
      if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollOffset + hiddenHeight });
    });
  });
}

export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) revealFocusedInput(scrollViewRef.current, scrollOffsetRef.current);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingHorizontal: spacing.page } });
