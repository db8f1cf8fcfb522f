import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField, type TextFieldProps } from '../../../shared/ui';
import type { PlaceholderName } from '../domain/placeholders';
import type { MessageTextState } from '../hooks/useMessageText';

const INPUT_PROPS: Partial<Record<PlaceholderName, Partial<TextFieldProps>>> = {
  price: { inputMode: 'numeric', unit: '€' },
  offer_price: { inputMode: 'numeric', unit: '€' },
  rooms: { inputMode: 'decimal' },
};

export function PlaceholderInputs({
  inputFields,
  changeInput,
  removePlaceholder,
}: MessageTextState) {
  const { t } = useTranslation();
  return inputFields.map(({ name, text, error }) => {
    const label = t(`templates.placeholders.${name}`);
    const isEmpty = text.trim() === '';
    return (
      <TextField
        key={name}
        {...INPUT_PROPS[name]}
        label={label}
        value={text}
        error={error}
        warning={isEmpty ? t('templates.send.fillOrRemove') : undefined}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={newText => changeInput(name, newText)}
        accessory={
          isEmpty && (
            <IconButton
              icon={Eraser}
              variant="muted"
              label={t('templates.send.removePlaceholder', { label })}
              onPress={() => removePlaceholder(name)}
            />
          )
        }
      />
    );
  });
}
