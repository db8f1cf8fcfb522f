import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, MAX_FONT_SCALE, Text, Touchable } from '../../../shared/ui';
import type { FigureRowData } from '../domain/figureRows';
import type { FigureName, RequiredInput } from '../domain/formulas';

/** The values wrap below the label where less than this width would remain for it. */
const MIN_LABEL_WIDTH = 120;
const EMPHASIZED_FIGURES: FigureName[] = [
  'maximumPrice',
  'closingCosts',
  'totalCost',
];

export const VALUE_GROUP_CLASS_NAME =
  'ml-auto max-w-full flex-row flex-wrap items-center justify-end';
export const VALUE_CELL_CLASS_NAME = 'min-w-[88px] items-end pl-2';

interface FigureRowProps {
  row: FigureRowData;
  onRequestInput(input: RequiredInput): void;
}

/** A press shows the formula or, while an input is missing, leads to that input. */
export function FigureRow({
  row: { name, label, formula, missingInput, results },
  onRequestInput,
}: FigureRowProps) {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={missingInput ? undefined : isExpanded}
        onPress={() =>
          missingInput
            ? onRequestInput(missingInput)
            : setIsExpanded(!isExpanded)
        }
        className="flex-row flex-wrap items-center px-3.5 py-3"
      >
        <View className="grow" style={{ width: MIN_LABEL_WIDTH * fontScale }}>
          <Text
            variant={EMPHASIZED_FIGURES.includes(name) ? 'rowTitle' : 'body'}
          >
            {label}
          </Text>
        </View>
        <View className={VALUE_GROUP_CLASS_NAME}>
          {missingInput && (
            <>
              <Icon icon={Plus} size={14} color="info" />
              <Text variant="label" color="info" className="ml-1">
                {t(`dealFigures.missing.${missingInput}`)}
              </Text>
            </>
          )}
          {results.map(({ value }, columnIndex) => (
            <View key={columnIndex} className={VALUE_CELL_CLASS_NAME}>
              <Text variant={name === 'maximumPrice' ? 'figure' : 'rowTitle'}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      </Touchable>
      {isExpanded && !missingInput && (
        <View accessible className="mx-3.5 mb-3 gap-1 rounded-xl bg-muted p-3">
          <Text variant="secondary">{formula}</Text>
          {results.map(({ calculation }, columnIndex) => (
            <Text key={columnIndex} variant="label">
              {calculation}
            </Text>
          ))}
        </View>
      )}
    </>
  );
}
