import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  LinkButton,
  NavigationBar,
  Screen,
  ScreenContent,
} from '../../../shared/ui';
import { EmailField } from '../components/EmailField';
import { PageHeading } from '../components/PageHeading';
import { RequestErrorBanner } from '../components/RequestErrorBanner';
import { useForgotPasswordViewModel } from '../hooks/useForgotPasswordViewModel';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { form, isSubmitting, errorMessage, submitForm, enterExistingCode } =
    useForgotPasswordViewModel(route.params.email);
  return (
    <Screen>
      <NavigationBar />
      <ScreenContent className="gap-4">
        <PageHeading
          icon={KeyRound}
          title={t('auth.forgot.title')}
          message={t('auth.forgot.message')}
        />
        <EmailField
          form={form}
          name="email"
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
        <RequestErrorBanner message={errorMessage} />
        <Button
          label={t('auth.forgot.send')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        <LinkButton
          label={t('auth.forgot.hasCode')}
          className="-mt-2"
          onPress={enterExistingCode}
        />
      </ScreenContent>
    </Screen>
  );
}
