import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppNavigation } from '../../navigation';
import { useToastAboveSheet } from '../feedback/toast';
import { Text } from '../primitives/Text';

const ENTRY_OFFSET = 320;
const DISMISS_OFFSET = 80;
// Reanimated skips the animation when the system asks for reduced motion.
const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

function useSheetMotion(onDismiss: () => void) {
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);
  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // The sheet returns in either case, since a discard guard may keep it open.
      offset.set(withTiming(0, TIMING));
      if (translationY > DISMISS_OFFSET) {
        scheduleOnRN(onDismiss);
      }
    });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return { dragGesture, positionStyle };
}

interface SheetProps {
  title: string;
  subtitle?: string;
  /** The actions. They stay visible while the content scrolls. */
  footer?: ReactNode;
}

/** The root of every route with the presentation "sheet". */
export function Sheet({
  title,
  subtitle,
  footer,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const closeSheet = () => navigation.goBack();
  const { dragGesture, positionStyle } = useSheetMotion(closeSheet);
  useToastAboveSheet();

  return (
    <View className="flex-1 bg-backdrop" onAccessibilityEscape={closeSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={{ flex: 1 }}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={closeSheet}
          className="grow"
          style={{ minHeight: Math.max(top + 12, 44) }}
        />
        <Animated.View style={[{ flexShrink: 1 }, positionStyle]}>
          <View
            className="shrink rounded-t-3xl bg-card"
            style={{ paddingBottom: bottom + 12 }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="px-5 pb-3">
                <View className="mb-3.5 mt-2.5 h-1 w-10 self-center rounded-full bg-border" />
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="secondary" numberOfLines={2}>
                    {subtitle}
                  </Text>
                )}
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-3 px-5 pb-2"
            >
              {children}
            </ScrollView>
            {footer && <View className="gap-1 px-5 pt-2">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
