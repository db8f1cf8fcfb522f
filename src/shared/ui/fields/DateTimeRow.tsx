import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context';
import type { DateTimeInputProps } from '../../ports';

export function DateTimeRow(
  props: Pick<DateTimeInputProps, 'value' | 'onChange'>,
) {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <DateTimeInput {...props} mode="date" label={t('common.date')} />
      <DateTimeInput {...props} mode="time" label={t('common.time')} />
    </View>
  );
}
