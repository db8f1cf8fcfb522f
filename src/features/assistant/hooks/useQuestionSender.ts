import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useUserSession, type UserSession } from '../../../shared/context';
import { getErrorMessage, useLanguage } from '../../../shared/i18n';
import {
  ApiError,
  hasErrorCode,
  NetworkError,
} from '../../../shared/infrastructure';
import { useAction } from '../../../shared/ui';
import { askAssistant } from '../application/askAssistant';
import type { ChatMessage } from '../domain/chatMessage';
import { getRemainingRequestCount } from '../domain/quota';
import type { ChatThread } from '../infrastructure/ChatThread';

interface Submission {
  text: string;
  revisedMessage?: ChatMessage;
  /** Clears the field that text was typed in. After a failure, the text stays there. */
  onAnswered?(): void;
}

function describeError(t: TFunction, error: unknown): string {
  if (hasErrorCode(error, 'quota_exceeded')) {
    return t('assistant.quota.exhausted');
  }
  return hasErrorCode(error, 'assistant_unavailable')
    ? t('assistant.errors.unavailable')
    : getErrorMessage(t, error);
}

/** Refreshes the account after a refusal, and returns whether the screen now shows the reason by itself. */
async function isExplainedByAccount(
  session: UserSession,
  error: unknown,
): Promise<boolean> {
  if (
    !hasErrorCode(error, 'quota_exceeded') &&
    !hasErrorCode(error, 'consent_required')
  ) {
    return false;
  }
  await session.refreshAccount();
  const { aiConsentAt, assistantQuota } = session.getAccount();
  return (
    aiConsentAt === null ||
    getRemainingRequestCount(assistantQuota, session.clock.now()) === 0
  );
}

export function useQuestionSender(thread: ChatThread) {
  const { t } = useTranslation();
  const session = useUserSession();
  const language = useLanguage();
  const { runAction } = useAction();
  const [pendingText, setPendingText] = useState<string>();
  const [failure, setFailure] = useState<{
    submission: Submission;
    message: string;
  }>();

  async function requestAnswer(submission: Submission) {
    const { text, revisedMessage, onAnswered } = submission;
    Keyboard.dismiss();
    setFailure(undefined);
    setPendingText(text);
    try {
      const [question, answer] = await askAssistant(
        session,
        { text: text.trim(), language, revisedMessage },
        thread.listMessages(),
      );
      void thread.appendExchange(question, answer);
      onAnswered?.();
      AccessibilityInfo.announceForAccessibility(answer.text);
      void session.refreshAccount();
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof NetworkError)) {
        throw error;
      }
      if (!(await isExplainedByAccount(session, error))) {
        setFailure({ submission, message: describeError(t, error) });
      }
    } finally {
      setPendingText(undefined);
    }
  }

  return {
    pendingText,
    failure,
    clearFailure: () => setFailure(undefined),
    submitQuestion: (submission: Submission) =>
      runAction(() => requestAnswer(submission)),
  };
}
