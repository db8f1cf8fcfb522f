import type { TFunction } from 'i18next';
import {
  ApiError,
  hasErrorCode,
  NetworkError,
  StorageWriteError,
} from '../infrastructure';

/** Returns the message for a failure that the calling feature has no more specific text for. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof StorageWriteError) {
    return t('common.errors.storage');
  }
  if (error instanceof NetworkError) {
    return t('common.errors.network');
  }
  if (hasErrorCode(error, 'rate_limited')) {
    return t('common.errors.rateLimited');
  }
  if (hasErrorCode(error, 'service_not_configured')) {
    return t('common.errors.notConfigured');
  }
  return t(
    error instanceof ApiError
      ? 'common.errors.server'
      : 'common.errors.unexpected',
  );
}
