import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../shared/context';
import { Spinner, Text, useTheme } from '../../../shared/ui';
import { useAppleSignIn } from '../hooks/useAppleSignIn';

/** The size of Button: Apple requires its own to be no smaller than the other sign-in buttons. */
const BUTTON_HEIGHT = 52;
const BUTTON_RADIUS = 12;

export function AppleSignInSection() {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { isSupported, SignInButton } = useServices().appleAuth;
  const { isSigningIn, startSignIn } = useAppleSignIn();
  if (!isSupported) {
    return null;
  }
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="secondary">{t('auth.or')}</Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <View className="justify-center" style={{ height: BUTTON_HEIGHT }}>
        {isSigningIn ? (
          <Spinner />
        ) : (
          <SignInButton
            colorScheme={colorScheme}
            height={BUTTON_HEIGHT}
            cornerRadius={BUTTON_RADIUS}
            onPress={startSignIn}
          />
        )}
      </View>
    </View>
  );
}
