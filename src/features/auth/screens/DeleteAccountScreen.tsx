import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  FigureCard,
  NavigationBar,
  Screen,
  ScreenContent,
  ScreenFooter,
} from '../../../shared/ui';
import { PageHeading } from '../components/PageHeading';
import { useDeleteAccountViewModel } from '../hooks/useDeleteAccountViewModel';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const viewModel = useDeleteAccountViewModel();
  const { propertyCount, contactCount, taskCount, isOnline } = viewModel;
  return (
    <Screen>
      <NavigationBar />
      <ScreenContent className="gap-4">
        <PageHeading
          icon={Trash}
          tone="danger"
          title={t('auth.deletion.title')}
          message={t('auth.deletion.message')}
        />
        <FigureCard
          figures={[
            { label: t('auth.deletion.properties'), value: propertyCount },
            { label: t('auth.deletion.contacts'), value: contactCount },
            { label: t('auth.deletion.tasks'), value: taskCount },
          ]}
        />
        <Banner
          tone="warning"
          icon={CreditCard}
          title={t('auth.deletion.subscription.title')}
          message={t('auth.deletion.subscription.message')}
          onPress={viewModel.openSubscriptions}
        />
        <Button
          label={t('auth.deletion.export')}
          icon={Download}
          variant="secondary"
          onPress={viewModel.openExport}
        />
      </ScreenContent>
      <ScreenFooter>
        {!isOnline && (
          <Banner
            tone="neutral"
            icon={CloudOff}
            title={t('auth.deletion.offline')}
          />
        )}
        <Button
          label={t('auth.deletion.title')}
          variant="destructive"
          isDisabled={!isOnline}
          isLoading={viewModel.isDeleting}
          onPress={viewModel.requestDeletion}
        />
      </ScreenFooter>
    </Screen>
  );
}
