import type { AppConfig } from '../src/shared/ports';

export const DEFAULT_API_PORT = 3000;

export function createDevConfig(apiUrl: string): AppConfig {
  return {
    apiUrl,
    termsUrl: 'https://example.org/terms',
    privacyUrl: 'https://example.org/privacy',
  };
}
