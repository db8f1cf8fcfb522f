import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { IconButton } from '../controls/IconButton';
import { MAX_CONTROL_FONT_SCALE, Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

/** The top bar of a page (Back) or of a modal (Cancel). children are plain IconButtons. */
export function NavigationBar({
  title,
  isModal,
  children,
}: PropsWithChildren<{ title?: string; isModal?: boolean }>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center p-2">
      {isModal ? (
        <Touchable
          onPress={() => navigation.goBack()}
          className="w-28 justify-center pl-3"
        >
          <Text
            variant="bodyMedium"
            color="info"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {t('common.cancel')}
          </Text>
        </Touchable>
      ) : (
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View className="flex-1 flex-row pr-3">
        {title !== undefined && (
          <Text
            role="heading"
            variant="control"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="max-w-full grow text-center"
          >
            {title}
          </Text>
        )}
        {/* Offsets the button's width to centre the title, and shrinks for a long one. */}
        <View className={`shrink ${isModal ? 'w-[100px]' : 'w-8'}`} />
      </View>
      {children}
    </View>
  );
}
