import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {
  Filled,
  Icon,
  Touchable,
  useTheme,
  type Tone,
} from '../../../shared/ui';
import { createExitAnimation } from './createExitAnimation';

const CHECK_DURATION_MS = 400;

function useCheckMotion(onChecked: () => void) {
  const progress = useSharedValue(0);
  const markStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 1], [0, 1, 1]),
    transform: [
      {
        scale: interpolate(progress.get(), [0, 0.3, 0.5, 1], [0.4, 1.2, 1, 1]),
      },
    ],
  }));
  const rowStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.65, 1], [1, 1, 0]),
  }));

  function startMotion() {
    if (progress.get() === 0) {
      progress.set(createExitAnimation(1, CHECK_DURATION_MS, onChecked));
    }
  }

  return { markStyle, rowStyle, startMotion };
}

interface CheckableRowProps {
  checkboxLabel: string;
  checkboxTone: Tone;
  /** Called once the check mark has appeared and the row has faded out. */
  onChecked(): void;
}

export function CheckableRow({
  checkboxLabel,
  checkboxTone,
  onChecked,
  children,
}: PropsWithChildren<CheckableRowProps>) {
  const { fill } = useTheme().tones[checkboxTone];
  const { markStyle, rowStyle, startMotion } = useCheckMotion(onChecked);
  return (
    <Animated.View style={[{ flexDirection: 'row' }, rowStyle]}>
      <Touchable
        role="checkbox"
        aria-checked={false}
        aria-label={checkboxLabel}
        onPress={startMotion}
        className="justify-center pl-3.5 pr-3"
      >
        <View>
          <View
            className="h-6 w-6 rounded-full border-2"
            style={{ borderColor: fill }}
          />
          <Animated.View style={[StyleSheet.absoluteFill, markStyle]}>
            <Filled
              tone="success"
              className="flex-1 items-center justify-center rounded-full"
            >
              <Icon icon={Check} size={16} color="onPrimary" />
            </Filled>
          </Animated.View>
        </View>
      </Touchable>
      {children}
    </Animated.View>
  );
}
