import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Spinner, Text } from '../../../shared/ui';
import type { AssistantViewModel } from '../hooks/useAssistantViewModel';
import { Answer } from './Answer';
import { RevisionControls } from './RevisionControls';
import { Suggestions } from './Suggestions';

/** Keeps the revision field above the keyboard and the Composer. */
const KEYBOARD_OFFSET = 88;
const CONTENT_STYLE = {
  flexGrow: 1,
  gap: 12,
  paddingHorizontal: 20,
  paddingBottom: 8,
};

function QuestionBubble({
  text,
  onLayout,
}: {
  text: string;
  onLayout?(event: LayoutChangeEvent): void;
}) {
  return (
    <View onLayout={onLayout} className="items-end pl-8 pt-1">
      <View className="max-w-full rounded-[20px] rounded-br-md bg-primary px-3.5 py-2.5">
        <Text selectable color="onPrimary">
          {text}
        </Text>
      </View>
    </View>
  );
}

export function Thread(viewModel: AssistantViewModel) {
  const { t } = useTranslation();
  const { thread, messages, pendingText } = viewModel;
  const scrollViewRef =
    useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  // Held here, since the field moves to each new draft.
  const [revisionText, setRevisionText] = useState('');
  const lastQuestion = messages.at(-2);
  const lastDraftMessage = messages.filter(({ draft }) => draft).at(-1);

  /** Scrolls to the question, not to the end, so that a long answer is read from its start. */
  function scrollToQuestion({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // The scroll view learns its new content size after its children's layout.
    requestAnimationFrame(() =>
      scrollViewRef.current?.scrollTo({ y: layout.y }),
    );
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    >
      {messages.length === 0 && pendingText === undefined && (
        <Suggestions {...viewModel} />
      )}
      {messages.map(message =>
        message.role === 'user' ? (
          <QuestionBubble
            key={message.id}
            text={message.text}
            onLayout={message === lastQuestion ? scrollToQuestion : undefined}
          />
        ) : (
          <Answer key={message.id} thread={thread} message={message}>
            {message === lastDraftMessage && (
              <RevisionControls
                {...viewModel}
                message={message}
                text={revisionText}
                onChangeText={setRevisionText}
              />
            )}
          </Answer>
        ),
      )}
      {pendingText !== undefined && (
        <>
          <QuestionBubble
            text={pendingText.trim()}
            onLayout={scrollToQuestion}
          />
          <View
            accessible
            aria-live="polite"
            className="flex-row items-center gap-2.5"
          >
            <Spinner />
            <Text color="secondary" className="flex-1">
              {t('assistant.waiting')}
            </Text>
          </View>
        </>
      )}
    </KeyboardAwareScrollView>
  );
}
