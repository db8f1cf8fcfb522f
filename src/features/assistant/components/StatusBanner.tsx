import { PLAN_LIMITS } from '@giebel/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gauge from 'lucide-react-native/icons/gauge';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/ui';
import type { AssistantViewModel } from '../hooks/useAssistantViewModel';

/** Says why a question cannot be answered right now. */
export function StatusBanner({
  isOnline,
  quota,
  canUpgrade,
  failure,
  submitQuestion,
  openPaywall,
}: AssistantViewModel) {
  const { t } = useTranslation();
  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon={CloudOff}
        title={t('common.offline')}
        message={t('assistant.errors.offline')}
      />
    );
  }
  if (quota.isExhausted) {
    return (
      <Banner
        tone="warning"
        icon={Gauge}
        title={t('assistant.quota.exhausted')}
        message={t(
          canUpgrade ? 'assistant.quota.upgrade' : 'assistant.quota.reset',
          {
            date: quota.resetDateText,
            limit: PLAN_LIMITS.premium.monthlyAssistantRequestCount,
          },
        )}
        onPress={canUpgrade ? openPaywall : undefined}
      />
    );
  }
  return (
    failure && (
      <Banner
        tone="warning"
        icon={RotateCw}
        title={t('assistant.errors.retry')}
        message={failure.message}
        onPress={() => submitQuestion(failure.submission)}
      />
    )
  );
}
