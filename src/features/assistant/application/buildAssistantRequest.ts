import {
  MAX_TURN_COUNT,
  PLAN_LIMITS,
  redactContactData,
  type AssistantRequest,
  type Property,
} from '@giebel/core';
import type { UseCaseContext } from '../../../shared/context';
import type { Language } from '../../../shared/i18n';
import type { RecordStore } from '../../../shared/infrastructure';
import { listBuiltInTemplates } from '../../templates';
import type { ChatMessage } from '../domain/chatMessage';
import { selectContext } from '../domain/context/selectContext';
import { truncateText } from '../domain/context/truncateText';

const MAX_TURN_LENGTH = 1200;

export interface Question {
  text: string;
  language: Language;
  /** The message whose draft text asks to change. */
  revisedMessage?: ChatMessage;
}

function listReferencedProperties(
  store: RecordStore,
  { sources, mentions = [], draftTarget, proposedAction }: ChatMessage,
): Property[] {
  const propertyIds = new Set([
    draftTarget?.propertyId,
    proposedAction?.target?.propertyId,
    ...mentions.map(({ propertyId }) => propertyId),
    ...sources.map(({ type, id }) =>
      type === 'property' ? id : store.getRecord(type, id)?.propertyId,
    ),
  ]);
  return Array.from(propertyIds).flatMap(
    id => (id && store.getRecord('property', id)) || [],
  );
}

function convertToTurn({ role, text, draft, proposedAction }: ChatMessage) {
  const parts = [
    text,
    proposedAction && `Proposed ${proposedAction.op}: ${proposedAction.state}`,
    draft && `Draft: ${draft}`,
  ];
  return {
    role,
    text: truncateText(parts.filter(Boolean).join('\n'), MAX_TURN_LENGTH),
  };
}

/** Returns everything that leaves the device for one question. messages is the thread before it. */
export function buildAssistantRequest(
  { store, clock, getAccount }: UseCaseContext,
  { text, language, revisedMessage }: Question,
  messages: ChatMessage[],
): AssistantRequest {
  const now = clock.now();
  const recentMessages = messages.slice(-MAX_TURN_COUNT);
  const { hasOwnTemplates } = PLAN_LIMITS[getAccount().plan];
  const conversationProperties = (
    revisedMessage ? [revisedMessage] : recentMessages
  )
    .map(message => listReferencedProperties(store, message))
    .filter(properties => properties.length > 0)
    .at(-1);
  const request: AssistantRequest = {
    question: text,
    language,
    turns: recentMessages.map(convertToTurn),
    draftToRevise: revisedMessage?.draft ?? undefined,
    context: {
      now: now.toISOString(),
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      userName: store.getSettings().displayName,
      ...selectContext(store, {
        question: text,
        now,
        conversationProperties: conversationProperties ?? [],
        templates: [
          ...(hasOwnTemplates ? store.listRecords('template') : []),
          ...listBuiltInTemplates(language),
        ],
      }),
    },
  };
  return redactContactData(request, store.listRecords('contact'));
}
