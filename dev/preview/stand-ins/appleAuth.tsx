import { Pressable, Text } from 'react-native';
import { useLanguage } from '../../../src/shared/i18n';
import type { AppleAuth, AppleButtonProps } from '../../../src/shared/ports';
import { TEXT_STYLES } from '../../../src/shared/ui';

const APPLE_USER_ID = 'preview-apple-user';
const BUTTON_LABELS = { en: 'Sign in with Apple', de: 'Mit Apple anmelden' };

function PreviewAppleButton({
  colorScheme,
  height,
  cornerRadius,
  onPress,
}: AppleButtonProps) {
  const isDark = colorScheme === 'dark';
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={{
        height,
        borderRadius: cornerRadius,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: isDark ? 'white' : 'black',
      }}
    >
      <Text
        style={[TEXT_STYLES.control, { color: isDark ? 'black' : 'white' }]}
      >
        {BUTTON_LABELS[useLanguage()]}
      </Text>
    </Pressable>
  );
}

async function hashNonce(nonce: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(nonce),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

function encodeJwtPart(value: object): string {
  return btoa(JSON.stringify(value))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Signs in one fixed user with an unsigned token, which only the dev server accepts. */
export function createPreviewAppleAuth(): AppleAuth {
  return {
    isSupported: true,
    SignInButton: PreviewAppleButton,
    async requestCredential(nonce) {
      const claims = {
        sub: APPLE_USER_ID,
        email: 'apple@example.org',
        nonce: await hashNonce(nonce),
      };
      return {
        appleUserId: APPLE_USER_ID,
        identityToken: `${encodeJwtPart({ alg: 'none' })}.${encodeJwtPart(claims)}.`,
        authorizationCode: 'preview-code',
        fullName: 'Lena Sommer',
      };
    },
  };
}
