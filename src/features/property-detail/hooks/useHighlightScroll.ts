import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Leaves the preceding entry or the segments in view. */
const TOP_MARGIN = 120;

/** Scrolls to the highlighted history entry once, so later layout changes do not move the screen. */
export function useHighlightScroll(entryId: string | undefined) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const revealedEntryIdRef = useRef<string>(undefined);

  function scrollToHighlight({ nativeEvent }: LayoutChangeEvent) {
    if (revealedEntryIdRef.current !== entryId) {
      revealedEntryIdRef.current = entryId;
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - TOP_MARGIN });
    }
  }

  return { scrollRef, scrollToHighlight };
}
