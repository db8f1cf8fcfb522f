import { useTranslation } from 'react-i18next';
import { PIPELINE_SORT_KEYS, usePreferences } from '../../../shared/context';
import { ChoiceSheet } from '../../../shared/ui';

export function SortSheet() {
  const { t } = useTranslation();
  const { pipelineSortKey, updatePreferences } = usePreferences();
  return (
    <ChoiceSheet
      title={t('pipeline.sortTitle')}
      options={PIPELINE_SORT_KEYS.map(value => ({
        value,
        label: t(`pipeline.sortKeys.${value}`),
      }))}
      value={pipelineSortKey}
      onSelect={value => updatePreferences({ pipelineSortKey: value })}
    />
  );
}
