import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Filled } from '../primitives/Tinted';
import { Touchable } from '../primitives/Touchable';
import type { Tone } from '../theme/tokens';

interface ChipProps {
  label: string;
  onPress(): void;
  /** When set, true or false, the chip is one option of a group. */
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconComponent;
  dotTone?: Tone;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isDisabled,
  icon,
  dotTone,
  accessibilityLabel,
}: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'foreground';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="max-w-full justify-center py-1"
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-2 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-card'}`}
      >
        {dotTone && !isSelected && (
          <Filled tone={dotTone} className="h-2 w-2 rounded-full" />
        )}
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
