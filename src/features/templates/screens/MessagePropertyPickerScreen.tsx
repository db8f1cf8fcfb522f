import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation';
import {
  CardFlatList,
  EmptyState,
  NavigationBar,
  PropertyRow,
  Screen,
  SearchField,
} from '../../../shared/ui';
import { useMessagePropertyViewModel } from '../hooks/useMessagePropertyViewModel';

export function MessagePropertyPickerScreen({
  route,
}: ScreenProps<'MessagePropertyPicker'>) {
  const { t } = useTranslation();
  const { matches, query, setQuery, selectProperty } =
    useMessagePropertyViewModel(route.params);
  return (
    <Screen>
      <NavigationBar isModal title={t('templates.send.chooseProperty')} />
      <CardFlatList
        items={matches}
        header={
          <View className="pb-3">
            <SearchField
              placeholder={t('templates.propertyPicker.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        }
        emptyState={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('templates.propertyPicker.emptyTitle')}
            message={t('templates.propertyPicker.emptyMessage')}
          />
        }
        renderRow={property => (
          <PropertyRow
            property={property}
            onPress={() => selectProperty(property.id)}
          />
        )}
      />
    </Screen>
  );
}
