import moment from 'moment';
import { View } from 'react-native';
import { useServices } from '../../../shared/context';
import { Text } from '../../../shared/ui';
import { getDateAtTime } from '../domain/quietHours';

/** A day without a clock change, so every time of day exists on it. */
const REFERENCE_DATE = new Date(2001, 0, 1);

interface TimeOfDayRowProps {
  label: string;
  /** "HH:mm" */
  value: string;
  onChange(value: string): void;
}

export function TimeOfDayRow({ label, value, onChange }: TimeOfDayRowProps) {
  const { DateTimeInput } = useServices();
  return (
    <View className="min-h-14 flex-row items-center justify-between gap-3 px-3.5 py-1.5">
      <Text variant="bodyMedium">{label}</Text>
      <DateTimeInput
        label={label}
        mode="time"
        value={getDateAtTime(REFERENCE_DATE, value)}
        onChange={date => onChange(moment(date).format('HH:mm'))}
      />
    </View>
  );
}
