import { passwordResetRequestSchema } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../shared/forms';
import { useLanguage } from '../../../shared/i18n';
import { showToast, useAction } from '../../../shared/ui';
import { requestResetCode } from '../application/accountUseCases';
import { useRequestForm } from './useRequestForm';
import { useSessionManager } from './useSessionManager';

export function useResetPasswordViewModel(email: string) {
  const { t } = useTranslation();
  const language = useLanguage();
  const sessionManager = useSessionManager();
  const { runAction, isRunning } = useAction();
  const { form, ...submission } = useRequestForm({
    schema: passwordResetRequestSchema,
    defaultValues: { email, code: '', newPassword: '' },
    async sendRequest(request) {
      await sessionManager.signIn('/auth/password-reset/confirm', request);
      showToast({ message: t('auth.passwordChanged') });
    },
    fieldErrors: [{ code: 'invalid_reset_code', name: 'code' }],
  });
  useDiscardGuard(form.formState.isDirty);

  async function sendNewCode() {
    await requestResetCode(sessionManager.publicApi, { email, language });
    form.resetField('code');
    showToast({ message: t('auth.reset.resent') });
  }

  return {
    form,
    ...submission,
    isResending: isRunning,
    resendCode: () => runAction(sendNewCode),
  };
}
