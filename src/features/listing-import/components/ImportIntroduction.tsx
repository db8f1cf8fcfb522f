import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Skyline, Text } from '../../../shared/ui';

/** On a shorter screen, the illustration would push the other ways out of view. */
const MIN_ILLUSTRATED_HEIGHT = 720;

export function ImportIntroduction() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View className="items-center gap-1.5">
      {height >= MIN_ILLUSTRATED_HEIGHT && (
        <View className="w-4/5 max-w-80 py-4">
          <Skyline />
        </View>
      )}
      <Text role="heading" variant="heading" className="text-center">
        {t('listingImport.link.heading')}
      </Text>
      <Text variant="secondary" className="text-center">
        {t('listingImport.link.message')}
      </Text>
    </View>
  );
}
