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
    <View className="flex-row items-center gap-1 p-2">
      <View
        className={`flex-1 items-start ${isModal ? 'min-w-[108px]' : 'min-w-11'}`}
      >
        {isModal ? (
          <Touchable
            onPress={() => navigation.goBack()}
            className="justify-center pl-3"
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
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="control"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="shrink"
        >
          {title}
        </Text>
      )}
      <View
        className={`flex-1 flex-row justify-end ${children ? 'min-w-[88px]' : 'min-w-3'}`}
      >
        {children}
      </View>
    </View>
  );
}
