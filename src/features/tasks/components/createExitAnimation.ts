import {
  Easing,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const RESTORE_DELAY_MS = 1000;

/**
 * Animates from 0 to toValue and then calls removeRow, at once if the system asks for reduced motion
 * or the row unmounts. A row that is still mounted afterwards, because saving failed, returns to 0.
 */
export function createExitAnimation(
  toValue: number,
  durationMs: number,
  removeRow: () => void,
): number {
  'worklet';
  return withSequence(
    withTiming(toValue, { duration: durationMs, easing: Easing.linear }, () =>
      scheduleOnRN(removeRow),
    ),
    withDelay(RESTORE_DELAY_MS, withTiming(0)),
  );
}
