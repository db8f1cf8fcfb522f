import { Button, Platform } from 'react-native';
import type { AppleAuth, AppleCredential } from '../../src/shared/ports';

/** Like Apple, it sends the name only with the first credential. */
export function createFakeAppleAuth(): AppleAuth {
  let isFirstAuthorization = true;
  return {
    isSupported: Platform.OS === 'ios',
    SignInButton: ({ onPress }) => (
      <Button title="Sign in with Apple" onPress={() => onPress()} />
    ),
    async requestCredential(nonce): Promise<AppleCredential> {
      const fullName = isFirstAuthorization ? 'Lena Sommer' : '';
      isFirstAuthorization = false;
      return {
        appleUserId: 'apple-user',
        identityToken: `token-for-${nonce}`,
        authorizationCode: 'code',
        fullName,
      };
    },
  };
}
