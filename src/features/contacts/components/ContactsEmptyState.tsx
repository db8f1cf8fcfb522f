import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../shared/ui';
import { FirstSyncState, useHasSynced } from '../../sync';
import type { ContactsViewModel } from '../hooks/useContactsViewModel';

export function NoContactMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('contacts.noResults.title')}
      message={t('contacts.noResults.message')}
    />
  );
}

export function ContactsEmptyState({
  type,
  isSearching,
  otherTypeMatchCount,
  openForm,
}: ContactsViewModel) {
  const { t } = useTranslation();
  if (!useHasSynced()) {
    return <FirstSyncState />;
  }
  if (isSearching) {
    return otherTypeMatchCount === 0 && <NoContactMatches />;
  }
  return (
    <EmptyState
      icon={Users}
      title={t(`contacts.empty.${type}.title`)}
      message={t(`contacts.empty.${type}.message`)}
    >
      <Button
        label={t(`contacts.empty.${type}.action`)}
        icon={UserPlus}
        onPress={openForm}
      />
    </EmptyState>
  );
}
