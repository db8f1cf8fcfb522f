import { RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MINUTES } from '@giebel/core';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  LinkButton,
  NavigationBar,
  Screen,
  ScreenContent,
} from '../../../shared/ui';
import { PageHeading } from '../components/PageHeading';
import { PasswordField } from '../components/PasswordField';
import { RequestErrorBanner } from '../components/RequestErrorBanner';
import { useResetPasswordViewModel } from '../hooks/useResetPasswordViewModel';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const viewModel = useResetPasswordViewModel(email);
  const { form, submitForm } = viewModel;
  return (
    <Screen>
      <NavigationBar />
      <ScreenContent className="gap-4">
        <PageHeading
          icon={MailCheck}
          title={t('auth.reset.title')}
          message={t('auth.reset.message', {
            email,
            minutes: RESET_CODE_LIFETIME_MINUTES,
          })}
        />
        <FormTextField
          form={form}
          name="code"
          nextName="newPassword"
          label={t('auth.reset.code')}
          placeholder={t('auth.reset.codePlaceholder', {
            length: RESET_CODE_LENGTH,
          })}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <PasswordField
          form={form}
          name="newPassword"
          label={t('auth.newPassword')}
          isNew
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <RequestErrorBanner message={viewModel.errorMessage} />
        <Button
          label={t('auth.reset.save')}
          isLoading={viewModel.isSubmitting}
          onPress={submitForm}
        />
        <LinkButton
          label={t('auth.reset.resend')}
          className="-mt-2"
          isDisabled={viewModel.isResending}
          onPress={viewModel.resendCode}
        />
      </ScreenContent>
    </Screen>
  );
}
