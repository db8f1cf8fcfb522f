import Sparkles from 'lucide-react-native/icons/sparkles';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenContent,
  TabHeader,
} from '../../../shared/ui';
import { Composer } from '../components/Composer';
import { StatusBanner } from '../components/StatusBanner';
import { Thread } from '../components/Thread';
import { useAssistantViewModel } from '../hooks/useAssistantViewModel';

export function AssistantScreen() {
  const { t } = useTranslation();
  const viewModel = useAssistantViewModel();
  const { hasConsent, isLoaded, messages, pendingText, quota } = viewModel;
  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.assistant')}
        subtitle={quota.remainingText}
      >
        {messages.length > 0 && (
          <IconButton
            icon={SquarePen}
            label={t('assistant.newChat.label')}
            isDisabled={pendingText !== undefined}
            onPress={viewModel.startNewChat}
          />
        )}
      </TabHeader>
      {!hasConsent && (
        <ScreenContent>
          <EmptyState
            icon={Sparkles}
            title={t('assistant.disabled.title')}
            message={t('assistant.disabled.message')}
          >
            <Button
              label={t('assistant.disabled.enable')}
              onPress={viewModel.openConsent}
            />
          </EmptyState>
        </ScreenContent>
      )}
      {hasConsent && isLoaded && (
        <>
          <Thread {...viewModel} />
          <Composer {...viewModel}>
            <StatusBanner {...viewModel} />
          </Composer>
        </>
      )}
    </Screen>
  );
}
