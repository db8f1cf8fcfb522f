import {
  appleAuth,
  AppleButton,
} from '@invertase/react-native-apple-authentication';
import type { AppleAuth, AppleButtonProps, AppleCredential } from '../../ports';

function NativeAppleButton({
  colorScheme,
  height,
  cornerRadius,
  onPress,
}: AppleButtonProps) {
  const { BLACK, WHITE } = AppleButton.Style;
  return (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={cornerRadius}
      style={{ width: '100%', height }}
      onPress={() => onPress()}
    />
  );
}

async function performRequest(nonce: string): Promise<AppleCredential> {
  const { user, identityToken, authorizationCode, fullName } =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // In the other order, Apple may omit the name.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      // The library hashes it.
      nonce,
    });
  if (!identityToken || !authorizationCode) {
    throw new Error(
      "Apple's response lacks identityToken or authorizationCode",
    );
  }
  return {
    appleUserId: user,
    identityToken,
    authorizationCode,
    fullName: [fullName?.givenName, fullName?.familyName]
      .filter(Boolean)
      .join(' '),
  };
}

export function createNativeAppleAuth(): AppleAuth {
  return {
    isSupported: appleAuth.isSupported,
    SignInButton: NativeAppleButton,
    requestCredential: nonce =>
      performRequest(nonce).catch((error: { code?: string }) => {
        if (error.code === appleAuth.Error.CANCELED) {
          return null;
        }
        throw error;
      }),
  };
}
