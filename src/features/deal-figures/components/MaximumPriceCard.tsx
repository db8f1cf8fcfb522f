import CircleCheck from 'lucide-react-native/icons/circle-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../shared/i18n';
import { CardList, Icon, Text } from '../../../shared/ui';
import type { PriceColumn } from '../domain/figureRows';
import type { DealFiguresViewModel } from '../hooks/useDealFiguresViewModel';
import { FigureRow } from './FigureRow';

function PriceComparison({
  kind,
  excess,
}: {
  kind: PriceColumn['kind'];
  excess: number;
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isAbove = excess > 0;
  const color = isAbove ? 'warning' : 'success';
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={isAbove ? TrendingUp : CircleCheck} size={14} color={color} />
      <Text variant="secondary" color={color} className="flex-1">
        {isAbove
          ? t(`dealFigures.aboveMaximum.${kind}`, {
              amount: formatPrice(excess),
            })
          : t(`dealFigures.withinMaximum.${kind}`)}
      </Text>
    </View>
  );
}

export function MaximumPriceCard({
  columns,
  maximumPrice,
  maximumPriceRow,
  requestInput,
}: DealFiguresViewModel) {
  return (
    <CardList>
      <FigureRow row={maximumPriceRow} onRequestInput={requestInput} />
      {maximumPrice !== null && columns.length > 0 && (
        <View className="gap-1 bg-subtle px-3.5 py-2.5">
          {columns.map(({ kind, price }) => (
            <PriceComparison
              key={kind}
              kind={kind}
              excess={price - maximumPrice}
            />
          ))}
        </View>
      )}
    </CardList>
  );
}
