import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../shared/ui';
import { PasswordField } from '../components/PasswordField';
import { RequestErrorBanner } from '../components/RequestErrorBanner';
import { useChangePasswordViewModel } from '../hooks/useChangePasswordViewModel';

export function ChangePasswordSheet() {
  const { t } = useTranslation();
  const { form, isSubmitting, errorMessage, submitForm } =
    useChangePasswordViewModel();
  return (
    <Sheet
      title={t('auth.changePassword.title')}
      subtitle={t('auth.changePassword.hint')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PasswordField
        form={form}
        name="currentPassword"
        nextName="newPassword"
        label={t('auth.changePassword.current')}
      />
      <PasswordField
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        isNew
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner message={errorMessage} />
    </Sheet>
  );
}
