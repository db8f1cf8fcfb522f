import {
  calculateDealFigures,
  CLOSING_COST_KINDS,
  type DealFigures,
  type PriceFigures,
  type Property,
} from '@giebel/core';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../../shared/i18n';
import {
  findMissingInput,
  FORMULAS,
  type FigureName,
  type RequiredInput,
  type TermName,
} from './formulas';

const PRICE_KINDS = ['asking', 'offer'] as const;
const YIELD_FIGURES: FigureName[] = [
  'pricePerSqm',
  'purchaseFactor',
  'grossYield',
  'netYield',
];
const COST_FIGURES: FigureName[] = [
  ...CLOSING_COST_KINDS,
  'closingCosts',
  'totalCost',
];

export interface PriceColumn extends PriceFigures {
  kind: (typeof PRICE_KINDS)[number];
}

export interface FigureRowData {
  name: FigureName;
  label: string;
  formula: string;
  missingInput?: RequiredInput;
  /** One for each PriceColumn, or a single one for maximumPrice. Empty with a missingInput. */
  results: { value: string; calculation: string }[];
}

type TermValues = Partial<Record<TermName, string>>;

function formatKnown(
  value: number | null | undefined,
  formatValue: (value: number) => string,
) {
  return typeof value === 'number' ? formatValue(value) : undefined;
}

function formatTermValues(
  t: TFunction,
  {
    formatArea,
    formatNumber,
    formatPercent,
    formatPrice,
    formatRate,
  }: Formatters,
  { areaSqm, targetYieldPercent }: Property,
  figures: DealFigures & Partial<PriceFigures>,
): TermValues {
  const formatRateWithUnit = (percent: number) =>
    t('common.units.percent', { value: formatRate(percent) });
  const values: TermValues = {
    area: formatKnown(areaSqm, formatArea),
    targetYield: formatKnown(targetYieldPercent, formatRateWithUnit),
    annualRent: formatKnown(figures.annualRent, formatPrice),
    annualCosts: formatKnown(figures.annualCosts, formatPrice),
    maximumPrice: formatKnown(figures.maximumPrice, formatPrice),
    price: formatKnown(figures.price, formatPrice),
    pricePerSqm: formatKnown(figures.pricePerSqm, formatPrice),
    grossYield: formatKnown(figures.grossYieldPercent, formatPercent),
    netYield: formatKnown(figures.netYieldPercent, formatPercent),
    purchaseFactor: formatKnown(figures.purchaseFactor, formatNumber),
    closingCosts: formatKnown(figures.closingCosts?.total, formatPrice),
    totalCost: formatKnown(figures.totalCost, formatPrice),
  };
  for (const { kind, amount, percent } of figures.closingCosts?.items ?? []) {
    values[kind] = formatPrice(amount);
    values[`${kind}Rate`] = formatRateWithUnit(percent);
  }
  return values;
}

export function buildFigureRows(
  t: TFunction,
  formatters: Formatters,
  property: Property,
) {
  const figures = calculateDealFigures(property);
  const termNames = t('dealFigures.terms', { returnObjects: true });
  const columns = PRICE_KINDS.flatMap((kind): PriceColumn[] =>
    figures[kind] ? [{ ...figures[kind], kind }] : [],
  );
  const valuesByColumn = columns.map(column =>
    formatTermValues(t, formatters, property, { ...figures, ...column }),
  );

  function buildRow(
    name: FigureName,
    valueSets = valuesByColumn,
  ): FigureRowData {
    const { formatExpression } = FORMULAS[name];
    return {
      name,
      label: termNames[name],
      formula: formatExpression(termNames),
      missingInput: findMissingInput(name, property),
      results: valueSets.flatMap(values => {
        const value = values[name];
        return value
          ? { value, calculation: `${formatExpression(values)} = ${value}` }
          : [];
      }),
    };
  }

  return {
    columns,
    maximumPrice: figures.maximumPrice,
    yieldRows: YIELD_FIGURES.map(name => buildRow(name)),
    maximumPriceRow: buildRow('maximumPrice', [
      formatTermValues(t, formatters, property, figures),
    ]),
    costRows: columns[0]?.closingCosts
      ? COST_FIGURES.map(name => buildRow(name))
      : [buildRow('closingCosts')],
  };
}
