import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import type { ChoiceProps } from '../controls/SegmentedControl';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Filled } from '../primitives/Tinted';
import { Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES, type Tone } from '../theme/tokens';
import { Field, type FieldProps } from './Field';

/** TalkBack skips a view whose opacity is 0. */
const OVERLAY_OPACITY = 0.01;

/** Expands to a wheel on iOS. On Android, a transparent picker over the field opens the system dialog. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  dotTone,
  ...fieldProps
}: ChoiceProps<Value> & FieldProps & { dotTone?: Tone }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel =
    options.find(option => option.value === value)?.label ?? value;
  const pickerProps = {
    accessibilityLabel: fieldProps.label,
    selectedValue: value,
    onValueChange: (selectedValue: Value) => onChange(selectedValue),
    children: options.map(option => (
      <Picker.Item key={option.value} {...option} />
    )),
  };
  const summary = (
    <View
      aria-hidden
      className="min-h-11 flex-row items-center gap-2 px-3.5 py-3"
    >
      {dotTone && <Filled tone={dotTone} className="h-2 w-2 rounded-full" />}
      <Text className="flex-1">{selectedLabel}</Text>
      <Icon icon={ChevronDown} color="secondary" />
    </View>
  );

  function toggleWheel() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <Field {...fieldProps}>
      <View className="overflow-hidden rounded-xl border border-border bg-card">
        {Platform.OS === 'ios' ? (
          <>
            <Touchable
              aria-label={`${fieldProps.label}, ${selectedLabel}`}
              aria-expanded={isExpanded}
              onPress={toggleWheel}
            >
              {summary}
            </Touchable>
            {isExpanded && (
              <Picker
                {...pickerProps}
                itemStyle={{
                  color: colors.foreground,
                  fontFamily: FONT_FAMILIES.regular,
                  fontSize: 18,
                }}
              />
            )}
          </>
        ) : (
          <>
            {summary}
            <Picker
              {...pickerProps}
              prompt={fieldProps.label}
              style={[StyleSheet.absoluteFill, { opacity: OVERLAY_OPACITY }]}
            />
          </>
        )}
      </View>
    </Field>
  );
}
