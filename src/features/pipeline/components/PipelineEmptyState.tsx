import Archive from 'lucide-react-native/icons/archive';
import Link from 'lucide-react-native/icons/link';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../shared/ui';
import { FirstSyncState, useHasSynced } from '../../sync';
import type { PipelineViewModel } from '../hooks/usePipelineViewModel';

export function PipelineEmptyState({
  scope,
  status,
  terms,
  clearFilters,
  openImport,
}: PipelineViewModel) {
  const { t } = useTranslation();
  if (!useHasSynced()) {
    return <FirstSyncState />;
  }
  if (terms.length > 0 || status) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('pipeline.noResults.title')}
        message={t('pipeline.noResults.message')}
      >
        <Button
          label={t('pipeline.noResults.action')}
          variant="secondary"
          onPress={clearFilters}
        />
      </EmptyState>
    );
  }
  if (scope === 'archive') {
    return (
      <EmptyState
        icon={Archive}
        tone="neutral"
        title={t('pipeline.emptyArchive.title')}
        message={t('pipeline.emptyArchive.message')}
      />
    );
  }
  return (
    <EmptyState
      title={t('pipeline.empty.title')}
      message={t('pipeline.empty.message')}
    >
      <Button label={t('common.import')} icon={Link} onPress={openImport} />
    </EmptyState>
  );
}
