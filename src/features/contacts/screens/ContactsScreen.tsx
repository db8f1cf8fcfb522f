import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import {
  CardListItem,
  IconButton,
  Screen,
  SectionHeader,
  TAB_LIST_PROPS,
  TabHeader,
} from '../../../shared/ui';
import { SyncBanner, useSyncRefreshControl } from '../../sync';
import { ContactActionRow } from '../components/ContactActionRow';
import { ContactFilters } from '../components/ContactFilters';
import { ContactsEmptyState } from '../components/ContactsEmptyState';
import { useContactsViewModel } from '../hooks/useContactsViewModel';

export function ContactsScreen() {
  const { t } = useTranslation();
  const viewModel = useContactsViewModel();
  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.contacts')}
        subtitle={[
          t('contacts.agentCount', { count: viewModel.agentCount }),
          t('contacts.ownerCount', { count: viewModel.ownerCount }),
        ].join(' · ')}
      />
      <SyncBanner />
      <SectionList
        {...TAB_LIST_PROPS}
        sections={viewModel.sections}
        refreshControl={useSyncRefreshControl()}
        ListHeaderComponent={<ContactFilters {...viewModel} />}
        ListEmptyComponent={<ContactsEmptyState {...viewModel} />}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.key} />
        )}
        renderItem={({ item, index, section }) => (
          <CardListItem
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          >
            <ContactActionRow
              contact={item}
              propertyCount={viewModel.propertyCounts.get(item.id) ?? 0}
            />
          </CardListItem>
        )}
      />
      {(viewModel.sections.length > 0 || viewModel.isSearching) && (
        <IconButton
          icon={Plus}
          variant="floating"
          label={t('contacts.add')}
          onPress={viewModel.openForm}
        />
      )}
    </Screen>
  );
}
