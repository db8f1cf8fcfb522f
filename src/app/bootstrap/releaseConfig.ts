import { API_URL, PRIVACY_URL, TERMS_URL } from '@env';
import type { AppConfig } from '../../shared/ports';

function requireHttpsUrl(
  variableName: string,
  value: string | undefined,
): string {
  if (!value?.startsWith('https://')) {
    throw new Error(
      `${variableName} in .env must be an https URL, received "${value}"`,
    );
  }
  return value;
}

export function readReleaseConfig(): AppConfig {
  return {
    apiUrl: requireHttpsUrl('API_URL', API_URL).replace(/\/$/, ''),
    termsUrl: requireHttpsUrl('TERMS_URL', TERMS_URL),
    privacyUrl: requireHttpsUrl('PRIVACY_URL', PRIVACY_URL),
  };
}
