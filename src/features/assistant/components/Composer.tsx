import { MAX_QUESTION_LENGTH } from '@giebel/core';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import {
  FieldMessage,
  IconButton,
  MAX_FONT_SCALE,
  useTheme,
} from '../../../shared/ui';
import type { AssistantViewModel } from '../hooks/useAssistantViewModel';

/** The question field, which rises with the keyboard. children are shown above it. */
export function Composer({
  canAsk,
  pendingText,
  submitQuestion,
  children,
}: PropsWithChildren<AssistantViewModel>) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const tabBarHeight = useBottomTabBarHeight();
  const [text, setText] = useState('');
  // A question in flight is shown in the thread, and returns to the field if it fails.
  const isInFlight = text === pendingText;
  const isTooLong = text.length > MAX_QUESTION_LENGTH;

  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight }}>
      <View className="gap-2 bg-background px-5 py-2.5">
        {children}
        {isTooLong && (
          <FieldMessage
            error={t('common.validation.tooLong', {
              limit: MAX_QUESTION_LENGTH,
            })}
          />
        )}
        <View className="flex-row items-end gap-2">
          <TextInput
            aria-label={t('assistant.question')}
            placeholder={t('assistant.questionPlaceholder')}
            value={isInFlight ? '' : text}
            onChangeText={setText}
            readOnly={isInFlight}
            multiline
            textAlignVertical="center"
            className="max-h-32 min-h-11 min-w-0 flex-1 rounded-3xl border border-border bg-card px-4 py-3 font-regular text-[15px]"
            style={{ color: colors.foreground }}
            placeholderTextColor={colors.secondary}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          />
          <IconButton
            icon={ArrowUp}
            variant="primary"
            label={t('assistant.ask')}
            isDisabled={!canAsk || isTooLong || text.trim() === ''}
            onPress={() =>
              submitQuestion({
                text,
                onAnswered: () =>
                  setText(current => (current === text ? '' : current)),
              })
            }
          />
        </View>
      </View>
    </KeyboardStickyView>
  );
}
