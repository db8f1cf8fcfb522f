import { View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-xl bg-muted">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="shrink grow p-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[10px] border px-1 ${isSelected ? 'border-border bg-selected' : 'border-transparent bg-muted'}`}
            >
              <Text
                variant="label"
                color={isSelected ? 'foreground' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
