import Globe from 'lucide-react-native/icons/globe';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Banner,
  Button,
  EmptyState,
  NavigationBar,
  Screen,
  ScreenContent,
  ScreenFooter,
  Spinner,
  Text,
} from '../../../shared/ui';
import { useImportWebPageViewModel } from '../hooks/useImportWebPageViewModel';

type ViewModel = ReturnType<typeof useImportWebPageViewModel>;

function PageStatus({ isOnline, isUnreadable, isLoading }: ViewModel) {
  const { t } = useTranslation();
  if (!isOnline) {
    return <Banner tone="neutral" icon={WifiOff} title={t('common.offline')} />;
  }
  if (isUnreadable) {
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('listingImport.failure.title')}
        message={t('listingImport.webPage.unreadable')}
      />
    );
  }
  return (
    <View className="min-h-8 flex-row items-center justify-center gap-2">
      {isLoading && <Spinner />}
      <Text variant="caption" className="shrink text-center">
        {t(
          isLoading
            ? 'listingImport.webPage.loading'
            : 'listingImport.webPage.privacy',
        )}
      </Text>
    </View>
  );
}

export function ImportWebPageScreen({ route }: ScreenProps<'ImportWebPage'>) {
  const { t } = useTranslation();
  const viewModel = useImportWebPageViewModel(route.params.url);
  const { WebPage, pageProps, isOnline, isImporting } = viewModel;
  return (
    <Screen>
      <NavigationBar isModal title={viewModel.host} />
      {viewModel.hasLoadFailed ? (
        <ScreenContent>
          <EmptyState
            icon={isOnline ? Globe : WifiOff}
            tone="neutral"
            title={t(
              isOnline ? 'listingImport.webPage.loadFailed' : 'common.offline',
            )}
            message={t('listingImport.webPage.loadFailedMessage')}
          >
            <Button label={t('common.retry')} onPress={viewModel.reloadPage} />
          </EmptyState>
        </ScreenContent>
      ) : (
        <>
          <View className="flex-1 border-t border-border">
            <WebPage {...pageProps} />
          </View>
          <ScreenFooter>
            <PageStatus {...viewModel} />
            <Button
              label={t(
                isImporting
                  ? 'listingImport.reading'
                  : 'listingImport.webPage.submit',
              )}
              isLoading={isImporting}
              isDisabled={!isOnline}
              onPress={viewModel.submitPage}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
