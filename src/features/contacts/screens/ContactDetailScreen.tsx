import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Card,
  CardFlatList,
  IconButton,
  NavigationBar,
  PropertyRow,
  Screen,
  SectionHeader,
  Text,
} from '../../../shared/ui';
import { ContactProfile } from '../components/ContactProfile';
import { useContactDetailViewModel } from '../hooks/useContactDetailViewModel';

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  const { t } = useTranslation();
  const viewModel = useContactDetailViewModel(route.params.contactId);
  if (!viewModel) {
    return <Screen />;
  }
  const { linkedProperties, openForm, openProperty, requestDeletion } =
    viewModel;
  return (
    <Screen>
      <NavigationBar>
        <IconButton
          icon={Pencil}
          variant="plain"
          label={t('common.edit')}
          onPress={openForm}
        />
        <IconButton
          icon={Trash}
          variant="plain"
          label={t('contacts.delete')}
          onPress={requestDeletion}
        />
      </NavigationBar>
      <CardFlatList
        items={linkedProperties}
        header={
          <>
            <ContactProfile {...viewModel} />
            <SectionHeader
              title={`${t('contacts.properties')} · ${linkedProperties.length}`}
            />
          </>
        }
        emptyState={
          <Card className="p-3.5">
            <Text variant="secondary">{t('contacts.noProperties')}</Text>
          </Card>
        }
        renderRow={property => (
          <PropertyRow
            property={property}
            onPress={() => openProperty(property.id)}
          />
        )}
      />
    </Screen>
  );
}
