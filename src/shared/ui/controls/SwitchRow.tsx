import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { RowContent, type RowContentProps } from '../content/ListRow';
import { Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/ThemeProvider';

const THUMB_STYLE = { width: 26, height: 26, borderRadius: 13 };
const THUMB_TRAVEL = 18;

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it a full-size target and one stop for screen readers. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...content
}: SwitchRowProps) {
  const { colors, tones } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <RowContent {...content} />
      <View
        className="w-12 rounded-full p-0.5"
        style={{ backgroundColor: isOn ? colors.primary : tones.neutral.fill }}
      >
        <Animated.View
          style={[
            THUMB_STYLE,
            { backgroundColor: colors.onPrimary },
            thumbPosition,
          ]}
        />
      </View>
    </Touchable>
  );
}
