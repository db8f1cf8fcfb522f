import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../shared/context';
import { Chip, ChipGroup, DateTimeRow } from '../../../shared/ui';
import { DUE_PRESETS, getPresetDueDate } from '../domain/duePresets';

interface DueDatePickerProps {
  value: Date | null;
  onChange(value: Date): void;
  /** Adds the chip "None". */
  onClear?(): void;
  /** Always shows the date and time inputs, as an appointment needs. */
  isTimeRequired?: boolean;
}

export function DueDatePicker({
  value,
  onChange,
  onClear,
  isTimeRequired,
}: DueDatePickerProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedPreset = isPickerOpen
    ? undefined
    : DUE_PRESETS.find(
        preset => getPresetDueDate(preset, now).getTime() === value?.getTime(),
      );
  const isCustom = value !== null && !selectedPreset;

  function selectDate(date: Date, shouldOpenPicker: boolean) {
    setIsPickerOpen(shouldOpenPicker);
    onChange(date);
  }

  return (
    <View className="gap-2">
      <ChipGroup>
        {DUE_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`tasks.presets.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => selectDate(getPresetDueDate(preset, now), false)}
          />
        ))}
        <Chip
          label={t('tasks.presets.custom')}
          isSelected={isCustom}
          onPress={() =>
            selectDate(value ?? getPresetDueDate('tomorrow', now), true)
          }
        />
        {onClear && (
          <Chip
            label={t('tasks.presets.none')}
            isSelected={value === null}
            onPress={onClear}
          />
        )}
      </ChipGroup>
      {value && (isCustom || isTimeRequired) && (
        <DateTimeRow value={value} onChange={date => selectDate(date, true)} />
      )}
    </View>
  );
}
