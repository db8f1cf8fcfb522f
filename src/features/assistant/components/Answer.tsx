import { Fragment, memo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useRecord } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { Text } from '../../../shared/ui';
import type { ChatMessage } from '../domain/chatMessage';
import type { ChatThread } from '../infrastructure/ChatThread';
import { ActionCard } from './ActionCard';
import { DraftCard } from './DraftCard';
import { SourceChips } from './SourceChips';

function PropertyLink({
  propertyId,
  label,
}: {
  propertyId: string;
  label: string;
}) {
  const navigation = useAppNavigation();
  const property = useRecord('property', propertyId);
  if (!property) {
    return label;
  }
  return (
    <Text
      role="link"
      variant="bodyMedium"
      color="info"
      className="underline"
      onPress={() => navigation.navigate('PropertyDetail', { propertyId })}
    >
      {label}
    </Text>
  );
}

function AnswerText({
  text,
  mentions = [],
}: Pick<ChatMessage, 'text' | 'mentions'>) {
  return (
    <Text>
      {mentions.map(({ propertyId, start, end }, index) => (
        <Fragment key={start}>
          {text.slice(mentions[index - 1]?.end, start)}
          <PropertyLink
            propertyId={propertyId}
            label={text.slice(start, end)}
          />
        </Fragment>
      ))}
      {text.slice(mentions.at(-1)?.end)}
    </Text>
  );
}

/** children are shown inside the draft card. */
export const Answer = memo(function Answer({
  thread,
  message,
  children,
}: PropsWithChildren<{ thread: ChatThread; message: ChatMessage }>) {
  const { id, text, mentions, sources, draft, draftTarget, proposedAction } =
    message;
  return (
    <View className="gap-2">
      {text !== '' && <AnswerText text={text} mentions={mentions} />}
      {sources.length > 0 && <SourceChips sources={sources} />}
      {draft !== null && (
        <DraftCard draft={draft} {...draftTarget}>
          {children}
        </DraftCard>
      )}
      {proposedAction && (
        <ActionCard thread={thread} messageId={id} action={proposedAction} />
      )}
    </View>
  );
});
