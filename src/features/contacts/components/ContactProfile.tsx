import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionTileRow,
  Avatar,
  CardList,
  IconButton,
  ListRow,
  Text,
} from '../../../shared/ui';
import { formatContactRole } from '../domain/contactText';
import type { ContactDetailViewModel } from '../hooks/useContactDetailViewModel';

export function ContactProfile({
  contact,
  startCall,
  startMail,
  copyValue,
  openForm,
}: ContactDetailViewModel) {
  const { t } = useTranslation();

  function renderValueRow(field: 'phone' | 'email') {
    const value = contact[field];
    return value ? (
      <ListRow
        title={value}
        subtitle={t(`contacts.fields.${field}`)}
        trailing={
          <IconButton
            icon={Copy}
            variant="muted"
            label={t(`contacts.copyValue.${field}`)}
            onPress={() => copyValue(value)}
          />
        }
      />
    ) : (
      <ListRow
        title={t(`contacts.addValue.${field}`)}
        titleColor="info"
        onPress={openForm}
      />
    );
  }

  return (
    <View className="gap-3">
      <View className="items-center pb-1">
        <Avatar name={contact.name} isLarge />
        <Text
          role="heading"
          variant="heading"
          className="mt-3 max-w-full text-center"
        >
          {contact.name}
        </Text>
        <Text variant="secondary" className="max-w-full text-center">
          {formatContactRole(t, contact)}
        </Text>
      </View>
      <ActionTileRow
        actions={[
          {
            icon: Phone,
            label: t('contacts.call'),
            isDisabled: !contact.phone,
            onPress: startCall,
          },
          {
            icon: Mail,
            label: t('contacts.mail'),
            isDisabled: !contact.email,
            onPress: startMail,
          },
        ]}
      />
      <CardList>
        {renderValueRow('phone')}
        {renderValueRow('email')}
        {contact.notes !== '' && (
          <View className="px-3.5 py-2.5">
            <Text selectable>{contact.notes}</Text>
            <Text variant="secondary">{t('contacts.fields.notes')}</Text>
          </View>
        )}
      </CardList>
    </View>
  );
}
