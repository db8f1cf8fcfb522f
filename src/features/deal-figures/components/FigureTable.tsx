import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../shared/i18n';
import { CardList, Text } from '../../../shared/ui';
import type { FigureRowData } from '../domain/figureRows';
import type { DealFiguresViewModel } from '../hooks/useDealFiguresViewModel';
import {
  FigureRow,
  VALUE_CELL_CLASS_NAME,
  VALUE_GROUP_CLASS_NAME,
} from './FigureRow';

export function FigureTable({
  rows,
  columns,
  requestInput,
}: DealFiguresViewModel & { rows: FigureRowData[] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const hasResults = rows.some(({ results }) => results.length > 0);
  return (
    <CardList>
      {columns.length > 0 && (
        <View
          accessible
          className="flex-row flex-wrap items-center bg-subtle px-3.5 py-2.5"
        >
          <Text variant="caption" className="w-[72px] grow">
            {hasResults && t('dealFigures.formulaHint')}
          </Text>
          <View className={VALUE_GROUP_CLASS_NAME}>
            {columns.map(({ kind, price }) => (
              <View key={kind} className={VALUE_CELL_CLASS_NAME}>
                <Text variant="caption">
                  {t(`dealFigures.priceKinds.${kind}`)}
                </Text>
                <Text variant="label">{formatPrice(price)}</Text>
              </View>
            ))}
          </View>
        </View>
      )}
      {rows.map(row => (
        <FigureRow key={row.name} row={row} onRequestInput={requestInput} />
      ))}
    </CardList>
  );
}
