import type { Property } from '@giebel/core';
import Copy from 'lucide-react-native/icons/copy';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Icon,
  IconButton,
  PropertyRow,
  Text,
  Tinted,
} from '../../../shared/ui';

interface SimilarPropertyWarningProps {
  property: Property;
  onOpen(): void;
  onDismiss(): void;
}

export function SimilarPropertyWarning({
  property,
  onOpen,
  onDismiss,
}: SimilarPropertyWarningProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Tinted
        tone="warning"
        className="flex-row items-center gap-3 py-2.5 pl-3.5"
      >
        <Icon icon={Copy} color="warning" size={22} />
        <View accessible role="alert" className="flex-1">
          <Text variant="rowTitle" color="warning">
            {t('listingImport.similar.title')}
          </Text>
          <Text variant="secondary" color="warning">
            {t('listingImport.similar.message')}
          </Text>
        </View>
        <IconButton
          icon={X}
          variant="muted"
          label={t('listingImport.similar.dismiss')}
          onPress={onDismiss}
        />
      </Tinted>
      <PropertyRow property={property} onPress={onOpen} />
    </Card>
  );
}
