import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Card,
  CardFlatList,
  EmptyState,
  IconTile,
  ListRow,
  NavigationBar,
  Screen,
  SearchField,
} from '../../../shared/ui';
import { ContactForm } from '../components/ContactForm';
import { ContactRow } from '../components/ContactRow';
import { NoContactMatches } from '../components/ContactsEmptyState';
import { useContactPickerViewModel } from '../hooks/useContactPickerViewModel';

export function ContactPickerScreen({ route }: ScreenProps<'ContactPicker'>) {
  const { t } = useTranslation();
  const viewModel = useContactPickerViewModel(route.params);
  const name = viewModel.query.trim();
  if (viewModel.isCreating) {
    return (
      <ContactForm
        initialFields={{ name }}
        onSaved={viewModel.selectCreatedContact}
      />
    );
  }
  return (
    <Screen>
      <NavigationBar isModal title={t('contacts.picker.title')} />
      <CardFlatList
        items={viewModel.matches}
        header={
          <View className="gap-3 pb-3">
            <SearchField
              placeholder={t('contacts.searchPlaceholder')}
              value={viewModel.query}
              onChangeText={viewModel.setQuery}
            />
            <Card>
              <ListRow
                leading={<IconTile icon={UserPlus} tone="info" isRound />}
                title={
                  name
                    ? t('contacts.picker.create', { name })
                    : t('contacts.newTitle')
                }
                titleColor="info"
                onPress={viewModel.startCreating}
              />
            </Card>
          </View>
        }
        emptyState={
          name ? (
            <NoContactMatches />
          ) : (
            <EmptyState
              icon={Users}
              title={t('contacts.picker.emptyTitle')}
              message={t('contacts.picker.emptyMessage')}
            />
          )
        }
        renderRow={contact => (
          <ContactRow
            contact={contact}
            trailing={null}
            onPress={() => viewModel.selectContact(contact)}
          />
        )}
      />
    </Screen>
  );
}
