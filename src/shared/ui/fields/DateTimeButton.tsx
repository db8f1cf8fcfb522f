import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useNow } from '../../context';
import { useFormatters } from '../../i18n';
import type { DateTimeInputProps } from '../../ports';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

/** Shows the value of a DateTimeInput whose picker is a dialog. */
export function DateTimeButton({
  label,
  mode,
  value,
  onPress,
}: Omit<DateTimeInputProps, 'onChange'> & { onPress(): void }) {
  const now = useNow();
  const { formatWeekdayDate, formatTime } = useFormatters();
  const text =
    mode === 'date' ? formatWeekdayDate(value, now) : formatTime(value);
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      className="flex-row items-center gap-2 rounded-xl bg-muted px-3"
    >
      <Icon
        icon={mode === 'date' ? Calendar : Clock}
        size={16}
        color="secondary"
      />
      <Text variant="bodyMedium">{text}</Text>
    </Touchable>
  );
}
