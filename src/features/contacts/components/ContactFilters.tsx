import { CONTACT_TYPES } from '@giebel/core';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, SearchField, SegmentedControl } from '../../../shared/ui';
import type { ContactsViewModel } from '../hooks/useContactsViewModel';

export function ContactFilters({
  type,
  query,
  isSearching,
  otherTypeMatchCount,
  setType,
  setQuery,
}: ContactsViewModel) {
  const { t } = useTranslation();
  const otherType = type === 'agent' ? 'owner' : 'agent';
  return (
    <View className="gap-2">
      <SegmentedControl
        options={CONTACT_TYPES.map(value => ({
          value,
          label: t(`contacts.groups.${value}`),
        }))}
        value={type}
        onChange={setType}
      />
      <SearchField
        placeholder={t('contacts.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
      {isSearching && otherTypeMatchCount > 0 && (
        <Banner
          tone="info"
          icon={Users}
          title={t(`contacts.matchesIn.${otherType}`, {
            count: otherTypeMatchCount,
          })}
          onPress={() => setType(otherType)}
        />
      )}
    </View>
  );
}
