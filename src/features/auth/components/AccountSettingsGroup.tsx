import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { CardList, IconTile, ListRow, SectionHeader } from '../../../shared/ui';
import { useSignOut } from '../hooks/useSignOut';

export function AccountSettingsGroup() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <>
      <SectionHeader title={t('auth.account')} />
      <CardList>
        <ListRow
          leading={<IconTile icon={LogOut} />}
          title={t('auth.signOut')}
          onPress={signOut}
        />
      </CardList>
    </>
  );
}
