import type { Property } from '@giebel/core';
import Milestone from 'lucide-react-native/icons/milestone';
import { useTranslation } from 'react-i18next';
import { Banner, STATUS_TONES } from '../../../shared/ui';
import { useStatusSuggestion } from '../hooks/useStatusSuggestion';

/** Offers the matching status while the property's status is behind its history or tasks. */
export function StatusSuggestionBanner({ property }: { property: Property }) {
  const { t } = useTranslation();
  const suggestion = useStatusSuggestion(property);
  return (
    suggestion && (
      <Banner
        tone={STATUS_TONES[suggestion.status]}
        icon={Milestone}
        title={t('nextStep.changeStatus', {
          status: t(`common.statuses.${suggestion.status}`),
        })}
        onPress={suggestion.applyStatus}
      />
    )
  );
}
