import { useTranslation } from 'react-i18next';
import { useAccount, useNow } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { getRemainingRequestCount } from '../domain/quota';

export function useAssistantQuota() {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const { assistantQuota } = useAccount();
  const now = useNow();
  const remainingCount = getRemainingRequestCount(assistantQuota, now);
  return {
    isExhausted: remainingCount === 0,
    remainingText: t('assistant.quota.remaining', {
      remainingCount,
      limit: assistantQuota.requestLimit,
    }),
    resetDateText: formatDayMonth(assistantQuota.resetsAt, now),
  };
}
