import { useWindowDimensions } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '../primitives/Text';

/** True when the system's text size calls for stacking what is otherwise side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_CONTROL_FONT_SCALE;
}
