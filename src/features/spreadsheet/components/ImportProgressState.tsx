import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, ScreenContent } from '../../../shared/ui';
import type { ImportProgress } from '../hooks/useImportReview';

export function ImportProgressState({
  importedCount,
  totalCount,
}: ImportProgress) {
  const { t } = useTranslation();
  const title = t('spreadsheet.progress.title');
  return (
    <ScreenContent>
      <EmptyState
        title={title}
        message={t('spreadsheet.progress.message', {
          importedCount,
          totalCount,
        })}
      >
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={totalCount}
          aria-valuenow={importedCount}
          className="mx-6 h-2 overflow-hidden rounded-full bg-border"
        >
          <View
            className="h-2 rounded-full bg-primary"
            style={{ width: `${(importedCount / totalCount) * 100}%` }}
          />
        </View>
      </EmptyState>
    </ScreenContent>
  );
}
