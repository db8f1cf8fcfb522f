import { formatAddress, type Property } from '@giebel/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import {
  Badge,
  Icon,
  PropertyImage,
  STATUS_TONES,
  Text,
  Touchable,
} from '../../../shared/ui';

interface ExistingPropertyRowProps {
  property: Property;
  onPress(): void;
}

export function ExistingPropertyRow({
  property,
  onPress,
}: ExistingPropertyRowProps) {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const now = useNow();
  const { title, status, statusChangedAt } = property;
  const address = formatAddress(property);
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 p-3">
      <PropertyImage property={property} size={56} />
      <View className="flex-1 items-start gap-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {address !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {address}
          </Text>
        )}
        <Badge
          tone={STATUS_TONES[status]}
          label={`${t(`common.statuses.${status}`)} · ${formatDayMonth(statusChangedAt, now)}`}
        />
      </View>
      <Icon icon={ChevronRight} size={18} color="secondary" />
    </Touchable>
  );
}
