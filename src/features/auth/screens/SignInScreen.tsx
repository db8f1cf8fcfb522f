import { MIN_PASSWORD_LENGTH } from '@giebel/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '../../../shared/forms';
import {
  Banner,
  Button,
  Hero,
  ScreenContent,
  SegmentedControl,
  Text,
} from '../../../shared/ui';
import { Logo } from '../components/Logo';
import { PasswordField } from '../components/PasswordField';
import { useSignInViewModel } from '../hooks/useSignInViewModel';

function BrandHeader() {
  const { t } = useTranslation();
  return (
    <Hero>
      <View className="flex-row items-center gap-3">
        <Logo />
        <Text role="heading" variant="display" color="onPrimary">
          {t('common.appName')}
        </Text>
      </View>
      <Text color="onPrimary">{t('auth.tagline')}</Text>
    </Hero>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const {
    form,
    mode,
    isSessionExpired,
    isSubmitting,
    errorMessage,
    changeMode,
    submitForm,
  } = useSignInViewModel();
  const isRegistration = mode === 'register';
  return (
    <ScreenContent header={<BrandHeader />} className="gap-4 pt-6">
      {isSessionExpired && (
        <Banner
          tone="info"
          icon={Lock}
          title={t('auth.expired.title')}
          message={t('auth.expired.message')}
        />
      )}
      <SegmentedControl
        options={[
          { value: 'login', label: t('auth.login') },
          { value: 'register', label: t('auth.register') },
        ]}
        value={mode}
        onChange={changeMode}
      />
      {isRegistration && (
        <FormTextField
          form={form}
          name="displayName"
          nextName="email"
          label={t('auth.name')}
          placeholder={t('auth.namePlaceholder')}
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <FormTextField
        form={form}
        name="email"
        nextName="password"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        placeholder={
          isRegistration
            ? t('common.validation.tooShort', { limit: MIN_PASSWORD_LENGTH })
            : undefined
        }
        autoComplete={isRegistration ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== undefined && (
        <Banner tone="warning" icon={CircleAlert} title={errorMessage} />
      )}
      <Button
        label={t(`auth.${mode}`)}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </ScreenContent>
  );
}
