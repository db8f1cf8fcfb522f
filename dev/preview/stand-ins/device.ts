import type {
  Clipboard,
  Connectivity,
  TokenStore,
} from '../../../src/shared/ports';

const TOKENS_KEY = 'tokens';

export const previewTokenStore: TokenStore = {
  loadTokens: async () =>
    JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  saveTokens: async tokens =>
    localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};

export const previewConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', listener, { signal: controller.signal });
    window.addEventListener('offline', listener, { signal: controller.signal });
    return () => controller.abort();
  },
};

export const previewClipboard: Clipboard = {
  getString: () => navigator.clipboard.readText(),
  setString: text => void navigator.clipboard.writeText(text),
};
