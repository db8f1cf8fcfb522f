import {
  loginRequestSchema,
  registerRequestSchema,
  settingsFieldsSchema,
} from '@giebel/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../../shared/navigation';
import { useAction, useConfirmation } from '../../../shared/ui';
import { useRequestForm } from './useRequestForm';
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
type SignInMode = z.infer<typeof signInFormSchema>['mode'];

export function useSignInViewModel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  const { expiredAccount } = useStore(sessionManager.state);
  const { form, ...submission } = useRequestForm({
    schema: signInFormSchema,
    defaultValues: {
      mode: 'login',
      displayName: '',
      email: expiredAccount?.hasPassword ? expiredAccount.email : '',
      password: '',
    },
    sendRequest: ({ mode, ...body }) =>
      sessionManager.signIn(`/auth/${mode}`, body),
    fieldErrors: [
      { code: 'email_taken', name: 'email' },
      { code: 'invalid_credentials', name: 'password' },
    ],
  });

  // An account that was deleted on another device cannot sign in again to sign out.
  async function confirmAndRemoveData() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.expired.removePrompt.title'),
      message: t('auth.expired.removePrompt.message'),
      confirmLabel: t('auth.expired.removePrompt.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sessionManager.signOut();
      form.setValue('email', '');
    }
  }

  return {
    form,
    ...submission,
    mode: useWatch({ control: form.control, name: 'mode' }),
    isSessionExpired: expiredAccount !== null,
    changeMode: (mode: SignInMode) => form.reset({ ...form.getValues(), mode }),
    removeExpiredData: () => runAction(confirmAndRemoveData),
    openForgotPassword: () =>
      navigation.navigate('ForgotPassword', { email: form.getValues('email') }),
  };
}
