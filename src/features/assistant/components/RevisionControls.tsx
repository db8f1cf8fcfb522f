import { MAX_QUESTION_LENGTH } from '@giebel/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup, IconButton, TextField } from '../../../shared/ui';
import type { ChatMessage } from '../domain/chatMessage';
import type { AssistantViewModel } from '../hooks/useAssistantViewModel';

interface RevisionControlsProps extends AssistantViewModel {
  message: ChatMessage;
  text: string;
  onChangeText(text: string): void;
}

export function RevisionControls({
  message,
  text,
  onChangeText,
  canAsk,
  submitQuestion,
}: RevisionControlsProps) {
  const { t } = useTranslation();
  const presets = [
    t('assistant.draft.shorter'),
    t('assistant.draft.morePersonal'),
  ];
  const canSubmit = canAsk && text.trim() !== '';

  function submitText() {
    if (canSubmit) {
      submitQuestion({
        text,
        revisedMessage: message,
        onAnswered: () => onChangeText(''),
      });
    }
  }

  return (
    <View className="gap-1">
      <ChipGroup>
        {presets.map(preset => (
          <Chip
            key={preset}
            label={preset}
            isDisabled={!canAsk}
            onPress={() =>
              submitQuestion({ text: preset, revisedMessage: message })
            }
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('assistant.draft.revision')}
        placeholder={t('assistant.draft.revision')}
        isLabelHidden
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_QUESTION_LENGTH}
        returnKeyType="send"
        onSubmitEditing={submitText}
        accessory={
          text !== '' && (
            <IconButton
              icon={ArrowUp}
              variant="plain"
              label={t('assistant.draft.revise')}
              isDisabled={!canSubmit}
              onPress={submitText}
            />
          )
        }
      />
    </View>
  );
}
