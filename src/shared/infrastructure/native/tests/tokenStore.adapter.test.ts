import { keychainTokenStore } from '../tokenStore';

const SERVICE = 'de.giebel.app.session';
const TOKENS = {
  userId: 'user',
  accessToken: 'access',
  refreshToken: 'refresh',
};

const mockEntries = new Map();
// The library has no Jest mock of its own.
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  setGenericPassword: async (username, password, { service, accessible }) =>
    mockEntries.set(service, { username, password, accessible }),
  getGenericPassword: async ({ service }) => mockEntries.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockEntries.delete(service),
}));

describe('keychainTokenStore', () => {
  beforeEach(() => keychainTokenStore.saveTokens(TOKENS));

  it('loads the saved tokens', async () => {
    expect(await keychainTokenStore.loadTokens()).toEqual(TOKENS);
  });

  it('keeps the entry from moving to another device', () => {
    expect(mockEntries.get(SERVICE).accessible).toBe('this device only');
  });

  it('loads null after clearTokens', async () => {
    await keychainTokenStore.clearTokens();

    expect(await keychainTokenStore.loadTokens()).toBeNull();
  });

  it('rejects an entry that holds no token pair', async () => {
    mockEntries.set(SERVICE, { username: 'user', password: '{}' });

    await expect(keychainTokenStore.loadTokens()).rejects.toThrow(
      'accessToken',
    );
  });
});
