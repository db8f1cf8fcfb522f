import { NativeModules } from 'react-native';

const RESPONSE = {
  user: 'apple-user',
  identityToken: 'token',
  authorizationCode: 'code',
  fullName: { givenName: 'Lena', familyName: 'Sommer' },
};

const performRequest = jest.fn();
// The library reads its native module on import. Its JavaScript, which validates the options, runs unchanged.
NativeModules.RNAppleAuthModule = {
  isSupported: true,
  performRequest,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const appleAuth = jest.requireActual('../appleAuth').createNativeAppleAuth();

describe('requestCredential', () => {
  beforeEach(() => performRequest.mockResolvedValue(RESPONSE));

  it('requests a login with the name, the address and the unhashed nonce', async () => {
    await appleAuth.requestCredential('n1');

    expect(performRequest).toHaveBeenLastCalledWith({
      requestedOperation: 1,
      requestedScopes: [1, 0],
      nonce: 'n1',
      nonceEnabled: true,
    });
  });

  it('returns the credential with the full name', async () => {
    expect(await appleAuth.requestCredential('n1')).toEqual({
      appleUserId: 'apple-user',
      identityToken: 'token',
      authorizationCode: 'code',
      fullName: 'Lena Sommer',
    });
  });

  it('returns an empty name for a later authorization', async () => {
    const fullName = { givenName: null, familyName: null };
    performRequest.mockResolvedValue({ ...RESPONSE, fullName });

    expect((await appleAuth.requestCredential('n1')).fullName).toBe('');
  });

  it('returns null when the user cancels', async () => {
    performRequest.mockRejectedValue({ code: '1001' });

    expect(await appleAuth.requestCredential('n1')).toBeNull();
  });

  it('rejects a response without identityToken', async () => {
    performRequest.mockResolvedValue({ ...RESPONSE, identityToken: null });

    await expect(appleAuth.requestCredential('n1')).rejects.toThrow(
      'identityToken',
    );
  });
});
