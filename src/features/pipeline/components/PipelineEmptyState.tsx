import Archive from 'lucide-react-native/icons/archive';
import House from 'lucide-react-native/icons/house';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../shared/ui';
import { FirstSyncState } from '../../sync';
import type { PipelineViewModel } from '../hooks/usePipelineViewModel';

export function PipelineEmptyState({
  emptyReason,
  clearFilters,
  openImport,
  openPropertyForm,
}: PipelineViewModel) {
  const { t } = useTranslation();
  if (emptyReason === 'firstSync') {
    return <FirstSyncState />;
  }
  if (emptyReason === 'noResults') {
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
  if (emptyReason === 'emptyArchive') {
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
      icon={House}
      title={t('pipeline.empty.title')}
      message={t('pipeline.empty.message')}
    >
      <Button label={t('common.import')} icon={Link} onPress={openImport} />
      <Button
        label={t('pipeline.addProperty')}
        icon={Plus}
        variant="secondary"
        onPress={openPropertyForm}
      />
    </EmptyState>
  );
}
