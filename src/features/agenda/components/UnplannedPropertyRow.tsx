import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../shared/context';
import { getDayOffset } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import {
  Chip,
  IconButton,
  PropertyImage,
  Text,
  Touchable,
  useIsNarrowScreen,
} from '../../../shared/ui';
import {
  getLastActivityAt,
  type UnplannedProperty,
} from '../domain/unplannedProperties';

export const UnplannedPropertyRow = memo(function UnplannedPropertyRow(
  unplanned: UnplannedProperty,
) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const isNarrow = useIsNarrowScreen();
  const { property, lastContactAt } = unplanned;
  const params = { propertyId: property.id };
  const dayOffset = getDayOffset(getLastActivityAt(unplanned), now);
  const planLabel = t('agenda.planFor', { title: property.title });
  const openTaskSheet = () => navigation.navigate('TaskSheet', params);
  return (
    <View className={`flex-row items-center ${isNarrow ? 'pr-1' : 'pr-3'}`}>
      <Touchable
        onPress={() => navigation.navigate('PropertyDetail', params)}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 pr-2"
      >
        <PropertyImage property={property} size={40} />
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={1}>
            {property.title}
          </Text>
          <Text variant="secondary">
            {t(lastContactAt ? 'agenda.lastContact' : 'agenda.added', {
              count: Math.max(0, -dayOffset),
            })}
          </Text>
        </View>
      </Touchable>
      {isNarrow ? (
        <IconButton
          icon={CalendarPlus}
          variant="plain"
          label={planLabel}
          onPress={openTaskSheet}
        />
      ) : (
        <Chip
          icon={Plus}
          label={t('agenda.plan')}
          accessibilityLabel={planLabel}
          onPress={openTaskSheet}
        />
      )}
    </View>
  );
});
