import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '../../../shared/forms';
import {
  Banner,
  Button,
  Hero,
  HeroStatusBarBackground,
  LinkButton,
  ScreenContent,
  SegmentedControl,
  Text,
} from '../../../shared/ui';
import { AppleSignInSection } from '../components/AppleSignInSection';
import { EmailField } from '../components/EmailField';
import { LegalLinks } from '../components/LegalLinks';
import { Logo } from '../components/Logo';
import { PasswordField } from '../components/PasswordField';
import { RequestErrorBanner } from '../components/RequestErrorBanner';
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

function CredentialsForm({
  form,
  mode,
  isSubmitting,
  errorMessage,
  changeMode,
  submitForm,
  openForgotPassword,
}: ReturnType<typeof useSignInViewModel>) {
  const { t } = useTranslation();
  const isRegistration = mode === 'register';
  return (
    <>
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
      <EmailField form={form} name="email" nextName="password" />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        isNew={isRegistration}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner message={errorMessage} />
      <Button
        label={t(`auth.${mode}`)}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      {!isRegistration && (
        <LinkButton
          label={t('auth.forgot.title')}
          className="-my-2"
          onPress={openForgotPassword}
        />
      )}
    </>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const viewModel = useSignInViewModel();
  return (
    <>
      <ScreenContent header={<BrandHeader />} className="gap-4 pt-6">
        {viewModel.isSessionExpired && (
          <Banner
            tone="info"
            icon={Lock}
            title={t('auth.expired.title')}
            message={t('auth.expired.message')}
          />
        )}
        <CredentialsForm {...viewModel} />
        <AppleSignInSection />
        {viewModel.isSessionExpired && (
          <Button
            label={t('auth.expired.remove')}
            variant="plainDestructive"
            isCompact
            onPress={viewModel.removeExpiredData}
          />
        )}
        <LegalLinks />
      </ScreenContent>
      <HeroStatusBarBackground />
    </>
  );
}
