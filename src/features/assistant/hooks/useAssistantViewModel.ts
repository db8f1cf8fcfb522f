import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useIsOnline } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { useAction, useConfirmation } from '../../../shared/ui';
import { usePaywall } from '../../billing';
import { useAssistantQuota } from './useAssistantQuota';
import { useChatThread } from './useChatThread';
import { useQuestionSender } from './useQuestionSender';

export function useAssistantViewModel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { aiConsentAt, plan } = useAccount();
  const openPaywall = usePaywall();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  const { thread, messages, isLoaded, hasSeenConsent } = useChatThread();
  const { pendingText, failure, clearFailure, submitQuestion } =
    useQuestionSender(thread);
  const hasConsent = aiConsentAt !== null;

  useEffect(() => {
    if (isFocused && isLoaded && !hasSeenConsent) {
      void thread.markConsentSeen();
      if (!hasConsent) {
        navigation.navigate('AssistantConsent');
      }
    }
  }, [isFocused, isLoaded, hasSeenConsent, hasConsent, thread, navigation]);

  async function confirmNewChat() {
    const isConfirmed = await requestConfirmation({
      title: t('assistant.newChat.title'),
      message: t('assistant.newChat.message'),
      confirmLabel: t('assistant.newChat.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      clearFailure();
      await thread.clearMessages();
    }
  }

  return {
    thread,
    messages,
    isLoaded,
    hasConsent,
    isOnline,
    quota: useAssistantQuota(),
    canUpgrade: plan === 'free',
    canAsk: isOnline && pendingText === undefined,
    pendingText,
    failure,
    submitQuestion,
    startNewChat: () => runAction(confirmNewChat),
    openConsent: () => navigation.navigate('AssistantConsent'),
    openPaywall: () => openPaywall('assistant'),
  };
}

export type AssistantViewModel = ReturnType<typeof useAssistantViewModel>;
