import { View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { MAX_CONTROL_FONT_SCALE, Text } from '../primitives/Text';
import { Tinted } from '../primitives/Tinted';
import { Touchable } from '../primitives/Touchable';

interface TileAction {
  icon: IconComponent;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function ActionTileRow({ actions }: { actions: TileAction[] }) {
  return (
    <View className="flex-row gap-1.5">
      {actions.map(({ icon, label, isDisabled, onPress }) => (
        <Touchable
          key={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          className="flex-1"
        >
          <Tinted tone="info" className="items-center gap-1 rounded-xl py-2.5">
            <Icon icon={icon} color="info" />
            <Text
              variant="badge"
              color="info"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {label}
            </Text>
          </Tinted>
        </Touchable>
      ))}
    </View>
  );
}
