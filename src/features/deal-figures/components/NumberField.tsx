import { useState } from 'react';
import { TextField, type TextFieldProps } from '../../../shared/ui';

interface NumberFieldProps extends TextFieldProps {
  onChangeText(text: string): void;
  onBlur(): void;
}

/** Shows the text as typed until blur, so that an autosave does not reformat it under the cursor. */
export function NumberField({
  value,
  onChangeText,
  onBlur,
  ...props
}: NumberFieldProps) {
  const [typedText, setTypedText] = useState<string>();
  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      value={typedText ?? value}
      onChangeText={text => {
        setTypedText(text);
        onChangeText(text);
      }}
      onBlur={() => {
        setTypedText(undefined);
        onBlur();
      }}
      {...props}
    />
  );
}
