import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/context';
import { getErrorMessage } from '../../../shared/i18n';
import {
  ApiError,
  hasErrorCode,
  NetworkError,
} from '../../../shared/infrastructure';
import { showToast, useAction } from '../../../shared/ui';
import { signInWithApple } from '../application/signInWithApple';
import { useSessionManager } from './useSessionManager';

function isAppleFailure(error: unknown): boolean {
  return (
    hasErrorCode(error, 'invalid_apple_token') ||
    !(error instanceof ApiError || error instanceof NetworkError)
  );
}

export function useAppleSignIn() {
  const { t } = useTranslation();
  const services = useServices();
  const sessionManager = useSessionManager();
  const { runAction, isRunning } = useAction();

  function showError(error: unknown) {
    const message = isAppleFailure(error)
      ? t('auth.appleFailed')
      : getErrorMessage(t, error);
    showToast({ message, isError: true });
  }

  return {
    isSigningIn: isRunning,
    startSignIn: () =>
      runAction(() =>
        signInWithApple(sessionManager, services).catch(showError),
      ),
  };
}
