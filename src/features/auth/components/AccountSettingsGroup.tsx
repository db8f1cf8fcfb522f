import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { CardList, IconTile, ListRow, SectionHeader } from '../../../shared/ui';
import { useSignOut } from '../hooks/useSignOut';

export function AccountSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasPassword } = useAccount();
  const signOut = useSignOut();
  return (
    <>
      <SectionHeader title={t('auth.account')} />
      <CardList>
        {hasPassword ? (
          <ListRow
            leading={<IconTile icon={KeyRound} />}
            title={t('auth.changePassword.title')}
            onPress={() => navigation.navigate('ChangePasswordSheet')}
          />
        ) : (
          <ListRow
            leading={<IconTile icon={KeyRound} />}
            title={t('auth.signedInWithApple')}
          />
        )}
        <ListRow
          leading={<IconTile icon={LogOut} />}
          title={t('auth.signOut')}
          onPress={signOut}
        />
        <ListRow
          leading={<IconTile icon={Trash} tone="danger" />}
          title={t('auth.deletion.title')}
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </CardList>
    </>
  );
}
