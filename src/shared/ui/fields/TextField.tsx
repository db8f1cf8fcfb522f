import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { MAX_FONT_SCALE, Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeProvider';
import type { Theme } from '../theme/tokens';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  unit?: string;
  /** A control at the end of the input, such as an IconButton. */
  accessory?: ReactNode;
}

function getBorderColor(
  { colors, tones }: Theme,
  { error, warning }: Partial<FieldProps>,
  isFocused: boolean,
): string {
  if (error) {
    return tones.danger.fill;
  }
  if (isFocused) {
    return tones.info.fill;
  }
  return warning ? tones.warning.fill : colors.border;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  warning,
  className,
  icon,
  unit,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      warning={warning}
      className={className}
    >
      <View
        className={`flex-row items-center gap-2 rounded-xl border bg-card pl-3.5 ${accessory ? 'pr-0' : 'pr-3.5'}`}
        style={{
          borderColor: getBorderColor(theme, { error, warning }, isFocused),
        }}
      >
        {icon && <Icon icon={icon} size={18} color="secondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error || warning}
          className={`min-w-0 flex-1 px-0 py-3 font-regular text-[15px] ${inputProps.multiline ? 'min-h-24' : 'min-h-11'}`}
          style={{ color: theme.colors.foreground }}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          placeholderTextColor={theme.colors.secondary}
          keyboardAppearance={theme.colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit !== undefined && <Text variant="secondary">{unit}</Text>}
        {accessory}
      </View>
    </Field>
  );
}
