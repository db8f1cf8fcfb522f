import House from 'lucide-react-native/icons/house';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  CardList,
  IconTile,
  ListRow,
  PropertyRow,
} from '../../../shared/ui';
import type { SendMessageViewModel } from '../hooks/useSendMessageViewModel';

/** A template is sent from its property. For a draft, the user can also choose the property. */
export function RecipientCard({ draft, chooseProperty }: SendMessageViewModel) {
  const { t } = useTranslation();
  const { contact, property, template, chooseRecipient } = draft;
  return (
    <CardList>
      <ListRow
        leading={
          contact ? (
            <Avatar name={contact.name} />
          ) : (
            <IconTile icon={UserPlus} tone="info" />
          )
        }
        title={
          contact
            ? t('templates.send.recipient', { name: contact.name })
            : t('templates.send.chooseRecipient')
        }
        subtitle={template ? property?.title : (contact?.company ?? undefined)}
        onPress={chooseRecipient}
      />
      {!template && property && (
        <PropertyRow property={property} onPress={chooseProperty} />
      )}
      {!property && (
        <ListRow
          leading={<IconTile icon={House} tone="info" />}
          title={t('templates.send.chooseProperty')}
          subtitle={t('templates.send.choosePropertyHint')}
          onPress={chooseProperty}
        />
      )}
    </CardList>
  );
}
