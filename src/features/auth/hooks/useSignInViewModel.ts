import {
  loginRequestSchema,
  registerRequestSchema,
  settingsFieldsSchema,
  signInResponseSchema,
} from '@giebel/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useZodForm } from '../../../shared/forms';
import { getErrorMessage } from '../../../shared/i18n';
import { hasErrorCode } from '../../../shared/infrastructure';
import { useAction } from '../../../shared/ui';
import { useSessionManager } from './useSessionManager';

const signInFormSchema = z.discriminatedUnion('mode', [
  loginRequestSchema.extend({
    mode: z.literal('login'),
    displayName: z.string(),
  }),
  registerRequestSchema.extend({
    mode: z.literal('register'),
    displayName: settingsFieldsSchema.shape.displayName.min(1),
  }),
]);
type SignInValues = z.infer<typeof signInFormSchema>;

export function useSignInViewModel() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const expiredEmail = useStore(
    sessionManager.state,
    state => state.expiredEmail,
  );
  const { runAction, isRunning } = useAction();
  const form = useZodForm(signInFormSchema, {
    mode: 'login',
    displayName: '',
    email: expiredEmail ?? '',
    password: '',
  });

  async function signIn({ mode, ...body }: SignInValues) {
    try {
      await sessionManager.startSession(
        await sessionManager.publicApi.sendRequest({
          method: 'POST',
          path: `/auth/${mode}`,
          body,
          responseSchema: signInResponseSchema,
        }),
      );
    } catch (error) {
      if (hasErrorCode(error, 'email_taken')) {
        form.setError('email', { message: t('auth.emailTaken') });
      } else if (hasErrorCode(error, 'invalid_credentials')) {
        form.setError('password', { message: t('auth.invalidCredentials') });
      } else {
        form.setError('root', { message: getErrorMessage(t, error) });
      }
    }
  }

  return {
    form,
    mode: useWatch({ control: form.control, name: 'mode' }),
    isSessionExpired: expiredEmail !== null,
    isSubmitting: isRunning,
    errorMessage: form.formState.errors.root?.message,
    changeMode(mode: SignInValues['mode']) {
      form.reset({ ...form.getValues(), mode });
    },
    submitForm: () => runAction(form.handleSubmit(signIn)),
  };
}
