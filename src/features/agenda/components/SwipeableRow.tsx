import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  Icon,
  MAX_CONTROL_FONT_SCALE,
  Text,
  useTheme,
  type IconComponent,
  type Tone,
} from '../../../shared/ui';
import { createExitAnimation } from '../../tasks';

const REVEALED_WIDTH = 96;
const TRIGGER_DISTANCE = 72;
const EXIT_DURATION_MS = 180;
/** The axis on which a touch first moves this far decides between swiping and scrolling. */
const AXIS_LOCK_RANGE: [number, number] = [-12, 12];

interface SwipeAction {
  label: string;
  icon: IconComponent;
  tone: Tone;
  onTrigger(): void;
}

function useSwipeMotion(onSwipeRight: () => void, onSwipeLeft: () => void) {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const swipeGesture = Gesture.Pan()
    .withTestId('row-swipe')
    .activeOffsetX(AXIS_LOCK_RANGE)
    .failOffsetY(AXIS_LOCK_RANGE)
    .onUpdate(({ translationX }) =>
      offset.set(clamp(translationX, -REVEALED_WIDTH, REVEALED_WIDTH)),
    )
    .onEnd(({ translationX }, isReleased) => {
      if (!isReleased || Math.abs(translationX) < TRIGGER_DISTANCE) {
        offset.set(withTiming(0));
      } else if (translationX > 0) {
        offset.set(createExitAnimation(width, EXIT_DURATION_MS, onSwipeRight));
      } else {
        offset.set(createExitAnimation(-width, EXIT_DURATION_MS, onSwipeLeft));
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
  const { width } = useWindowDimensions();
  return (
    <View
      aria-hidden
      className={`absolute bottom-0 top-0 justify-center ${side === 'left' ? 'items-end' : 'items-start'}`}
      style={{ [side]: -width, width, backgroundColor: solid }}
    >
      <View className="items-center gap-1" style={{ width: REVEALED_WIDTH }}>
        <Icon icon={icon} color="onPrimary" />
        <Text
          variant="badge"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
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
