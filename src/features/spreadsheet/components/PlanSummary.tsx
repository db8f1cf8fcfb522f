import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../shared/i18n';
import {
  Banner,
  Chip,
  ChipGroup,
  FigureCard,
  Text,
  type Tone,
} from '../../../shared/ui';
import {
  ROW_FILTERS,
  type ImportPreviewModel,
  type RowFilter,
} from '../hooks/useImportPreview';

const FILTER_TONES: Record<RowFilter, Tone> = {
  new: 'success',
  duplicates: 'neutral',
  problems: 'warning',
};

export function PropertyLimitBanner({
  plan,
  propertyLimit,
}: ImportPreviewModel) {
  const { t } = useTranslation();
  const count = plan.newRows.length;
  return (
    <Banner
      tone="warning"
      icon={Lock}
      title={t('spreadsheet.limit.title', { limit: propertyLimit })}
      message={t('spreadsheet.limit.message', {
        count,
        totalCount: count + plan.excessRowCount,
      })}
    />
  );
}

export function PlanSummary({
  plan,
  rowsByFilter,
  filter,
  selectFilter,
}: ImportPreviewModel) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View className="gap-2 pt-2">
      <Text role="heading" variant="section">
        {t('spreadsheet.preview.title')}
      </Text>
      <FigureCard
        figures={[
          {
            label: t('spreadsheet.preview.properties'),
            value: formatNumber(plan.newRows.length),
          },
          {
            label: t('spreadsheet.preview.contacts'),
            value: formatNumber(plan.newContactCount),
          },
          {
            label: t('spreadsheet.preview.tasks'),
            value: formatNumber(plan.taskCount),
          },
        ]}
      />
      <ChipGroup>
        {ROW_FILTERS.map(value => (
          <Chip
            key={value}
            label={`${t(`spreadsheet.preview.filters.${value}`)} ${formatNumber(rowsByFilter[value].length)}`}
            dotTone={FILTER_TONES[value]}
            isSelected={value === filter}
            onPress={() => selectFilter(value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
