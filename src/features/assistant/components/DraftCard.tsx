import { containsRedactionMarker } from '@giebel/core';
import Copy from 'lucide-react-native/icons/copy';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Send from 'lucide-react-native/icons/send';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecord, useServices } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import {
  Card,
  FieldMessage,
  Icon,
  LinkButton,
  showToast,
  Text,
} from '../../../shared/ui';

interface DraftCardProps {
  draft: string;
  propertyId?: string;
  contactId?: string;
}

/** children are the controls that revise the draft. */
export function DraftCard({
  draft,
  propertyId,
  contactId,
  children,
}: PropsWithChildren<DraftCardProps>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clipboard } = useServices();
  const property = useRecord('property', propertyId);
  const contact = useRecord('contact', contactId);

  function copyDraft() {
    clipboard.setString(draft);
    showToast({ message: t('assistant.draft.copied') });
  }

  function sendDraft() {
    navigation.navigate('SendMessage', {
      draft,
      propertyId: property?.id,
      contactId: contact?.id,
    });
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-b border-border bg-subtle px-3.5">
        <View className="min-h-9 max-w-full flex-row items-center gap-2">
          <Icon icon={FilePenLine} size={16} color="secondary" />
          <Text
            variant="label"
            color="secondary"
            numberOfLines={1}
            className="shrink"
          >
            {contact
              ? t('assistant.draft.titleFor', { name: contact.name })
              : t('assistant.draft.title')}
          </Text>
        </View>
        <View className="flex-row gap-4">
          <LinkButton
            icon={Copy}
            label={t('assistant.draft.copy')}
            onPress={copyDraft}
          />
          <LinkButton
            icon={Send}
            label={t('assistant.draft.send')}
            onPress={sendDraft}
          />
        </View>
      </View>
      <View className="gap-2 p-3.5">
        <Text selectable>{draft}</Text>
        {containsRedactionMarker(draft) && (
          <FieldMessage warning={t('assistant.withheldData')} />
        )}
        {children}
      </View>
    </Card>
  );
}
