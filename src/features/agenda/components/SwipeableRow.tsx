import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  Icon,
  MAX_CONTROL_FONT_SCALE,
  Text,
  useTheme,
  type IconComponent,
  type Tone,
} from '../../../shared/ui';

const PANEL_WIDTH = 96;
const TRIGGER_DISTANCE = 72;
/** The axis on which a touch first moves this far decides between swiping and scrolling. */
const AXIS_LOCK_RANGE: [number, number] = [-12, 12];

interface SwipeAction {
  label: string;
  icon: IconComponent;
  tone: Tone;
  onTrigger(): void;
}

function useSwipeMotion(onSwipeRight: () => void, onSwipeLeft: () => void) {
  const offset = useSharedValue(0);
  const swipeGesture = Gesture.Pan()
    .withTestId('row-swipe')
    .activeOffsetX(AXIS_LOCK_RANGE)
    .failOffsetY(AXIS_LOCK_RANGE)
    .onUpdate(({ translationX }) =>
      offset.set(clamp(translationX, -PANEL_WIDTH, PANEL_WIDTH)),
    )
    .onEnd(({ translationX }, isReleased) => {
      offset.set(withTiming(0));
      if (isReleased && Math.abs(translationX) >= TRIGGER_DISTANCE) {
        scheduleOnRN(translationX > 0 ? onSwipeRight : onSwipeLeft);
      }
    });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return { swipeGesture, positionStyle };
}

function ActionPanel({
  action: { label, icon, tone },
  side,
}: {
  action: SwipeAction;
  side: 'left' | 'right';
}) {
  const { solid } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      className="absolute bottom-0 top-0 items-center justify-center gap-1"
      style={{
        [side]: -PANEL_WIDTH,
        width: PANEL_WIDTH,
        backgroundColor: solid,
      }}
    >
      <Icon icon={icon} color="onPrimary" />
      <Text
        variant="badge"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

/** Releasing a swipe triggers the action that it revealed. children must offer both to screen readers. */
export function SwipeableRow({
  leadingAction,
  trailingAction,
  children,
}: PropsWithChildren<{
  leadingAction: SwipeAction;
  trailingAction: SwipeAction;
}>) {
  const { swipeGesture, positionStyle } = useSwipeMotion(
    leadingAction.onTrigger,
    trailingAction.onTrigger,
  );
  return (
    <View className="overflow-hidden">
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={positionStyle}>
          <ActionPanel action={leadingAction} side="left" />
          {children}
          <ActionPanel action={trailingAction} side="right" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
