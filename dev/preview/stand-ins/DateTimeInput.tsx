import moment from 'moment';
import { useRef } from 'react';
import { View } from 'react-native';
import type { DateTimeInputProps } from '../../../src/shared/ports';
import { DateTimeButton } from '../../../src/shared/ui';

const HIDDEN_INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  pointerEvents: 'none',
} as const;

export function PreviewDateTimeInput({
  label,
  mode,
  value,
  onChange,
}: DateTimeInputProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const parts = {
    date: moment(value).format('YYYY-MM-DD'),
    time: moment(value).format('HH:mm'),
  };

  function changePart(text: string) {
    const changedParts = { ...parts, [mode]: text || parts[mode] };
    onChange(new Date(`${changedParts.date}T${changedParts.time}`));
  }

  return (
    <View>
      <DateTimeButton
        label={label}
        mode={mode}
        value={value}
        onPress={() => inputRef.current?.showPicker()}
      />
      <input
        ref={inputRef}
        type={mode}
        tabIndex={-1}
        aria-hidden
        style={HIDDEN_INPUT_STYLE}
        value={parts[mode]}
        onChange={event => changePart(event.target.value)}
      />
    </View>
  );
}
