import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { LOCALE_TAGS, useLanguage } from '../../i18n';
import type { DateTimeInputProps } from '../../ports';
import { DateTimeButton, useTheme } from '../../ui';

/** A compact picker with a popover on iOS, and a button that opens the system dialog on Android. */
export function NativeDateTimeInput({
  label,
  mode,
  value,
  onChange,
}: DateTimeInputProps) {
  const language = useLanguage();
  const { colorScheme, colors } = useTheme();
  const pickerProps = {
    mode,
    value,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimeButton
        label={label}
        mode={mode}
        value={value}
        onPress={() =>
          DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })
        }
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      locale={LOCALE_TAGS[language]}
      themeVariant={colorScheme}
      accentColor={colors.primary}
    />
  );
}
