import {
  passwordChangeRequestSchema,
  type PasswordChangeRequest,
} from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../../shared/context';
import { useDiscardGuard } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { showToast } from '../../../shared/ui';
import { changePassword } from '../application/accountUseCases';
import { useRequestForm } from './useRequestForm';

export function useChangePasswordViewModel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api } = useUserSession();
  const requestForm = useRequestForm({
    schema: passwordChangeRequestSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    sendRequest: savePassword,
    fieldErrors: [{ code: 'incorrect_password', name: 'currentPassword' }],
  });
  const releaseGuard = useDiscardGuard(requestForm.form.formState.isDirty);

  async function savePassword(request: PasswordChangeRequest): Promise<void> {
    await changePassword(api, request);
    releaseGuard();
    // The user may have closed the sheet during the request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    showToast({ message: t('auth.passwordChanged') });
  }

  return requestForm;
}
