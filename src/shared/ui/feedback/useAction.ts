import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n';
import {
  ApiError,
  NetworkError,
  StorageWriteError,
} from '../../infrastructure';
import { showToast } from './toast';

const EXPECTED_ERROR_TYPES = [ApiError, NetworkError, StorageWriteError];

/** runAction runs one user action at a time, so a double tap acts once, and shows a failure as a toast. */
export function useAction() {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useCallback(
    (action: () => Promise<unknown>): void => {
      if (isRunningRef.current) {
        return;
      }
      const result = action();
      isRunningRef.current = true;
      setIsRunning(true);
      result
        .catch((error: unknown) => {
          if (!EXPECTED_ERROR_TYPES.some(type => error instanceof type)) {
            console.error(error);
          }
          showToast({ message: getErrorMessage(t, error), isError: true });
        })
        .finally(() => {
          isRunningRef.current = false;
          setIsRunning(false);
        });
    },
    [t],
  );

  return { runAction, isRunning };
}
