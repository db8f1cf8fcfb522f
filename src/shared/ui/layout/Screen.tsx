import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GUTTER = 20;
/** Keeps the focused field and its message above the keyboard and a ScreenFooter. */
const KEYBOARD_OFFSET = 140;

/** Props for a FlatList or SectionList that fills a tab. The padding clears a floating button. */
export const TAB_LIST_PROPS = {
  contentContainerStyle: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingBottom: 88,
  },
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  stickySectionHeadersEnabled: false,
  windowSize: 7,
} as const;

export function Screen({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}

interface ScreenContentProps extends Pick<
  ScrollViewProps,
  'refreshControl' | 'children' | 'className'
> {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** Scrolls with the content, outside the gutter. */
  header?: ReactNode;
}

/** Scrolling content that keeps the focused field clear of the keyboard. */
export function ScreenContent({
  ref,
  header,
  className = '',
  children,
  refreshControl,
}: ScreenContentProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + GUTTER }}
    >
      {header}
      <View className={`grow px-5 ${className}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** Holds the main action below a ScreenContent, and rises with the keyboard. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        className="gap-2 border-t border-border bg-card px-5 pt-3"
        style={{ paddingBottom: bottom + 12 }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
