import { resetCodeRequestSchema } from '@giebel/core';
import { useLanguage } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { requestResetCode } from '../application/accountUseCases';
import { useRequestForm } from './useRequestForm';
import { useSessionManager } from './useSessionManager';

export function useForgotPasswordViewModel(initialEmail: string) {
  const navigation = useAppNavigation();
  const { publicApi } = useSessionManager();

  function openResetPassword({ email }: { email: string }) {
    navigation.navigate('ResetPassword', { email });
  }

  const requestForm = useRequestForm({
    schema: resetCodeRequestSchema,
    defaultValues: { email: initialEmail, language: useLanguage() },
    async sendRequest(request) {
      await requestResetCode(publicApi, request);
      openResetPassword(request);
    },
  });

  return {
    ...requestForm,
    // The system may end the app while the user reads the mail.
    enterExistingCode: requestForm.form.handleSubmit(openResetPassword),
  };
}
