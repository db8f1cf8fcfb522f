import { MIN_PASSWORD_LENGTH } from '@giebel/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '../../../shared/forms';
import { IconButton } from '../../../shared/ui';

/** With isNew, it states the minimum length and lets a password manager suggest a password. */
export function PasswordField<Input extends FieldValues, Output>({
  isNew,
  ...props
}: FormTextFieldProps<Input, Output> & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      placeholder={
        isNew
          ? t('common.validation.tooShort', { limit: MIN_PASSWORD_LENGTH })
          : undefined
      }
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          variant="muted"
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
