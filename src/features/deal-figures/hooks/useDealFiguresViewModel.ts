import {
  DEFAULT_BROKER_PERCENT,
  DEFAULT_NOTARY_PERCENT,
  TRANSFER_TAX_PERCENT_BY_STATE,
  TRANSFER_TAX_REFERENCE_MONTH,
  type Property,
} from '@giebel/core';
import moment from 'moment';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useFormatters, useLanguage } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { buildFigureRows } from '../domain/figureRows';
import type { RequiredInput } from '../domain/formulas';
import {
  INPUT_KINDS,
  type ByInputName,
  type InputName,
} from '../domain/inputDrafts';
import type { AutosavedInputs } from './useAutosavedInputs';

export function useDealFiguresViewModel(
  property: Property,
  {
    drafts,
    values,
    errors,
    saveError,
    saveDrafts,
    changeDraft,
  }: AutosavedInputs,
) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const inputsRef = useRef<ByInputName<TextInput | null>>({});
  const { id: propertyId, federalState } = property;
  const defaultRates: ByInputName<number | null> = {
    transferTaxPercent:
      federalState && TRANSFER_TAX_PERCENT_BY_STATE[federalState],
    notaryPercent: DEFAULT_NOTARY_PERCENT,
    brokerPercent: DEFAULT_BROKER_PERCENT,
  };

  function getFieldProps(name: InputName) {
    const isAmount = INPUT_KINDS[name] === 'amount';
    const formatValue = isAmount
      ? formatters.formatNumber
      : formatters.formatRate;
    const storedValue = property[name];
    const defaultRate = defaultRates[name];
    return {
      ref(input: TextInput | null) {
        inputsRef.current[name] = input;
      },
      label: t(`dealFigures.inputs.${name}`),
      unit: isAmount ? '€' : '%',
      value:
        drafts[name] ?? (storedValue === null ? '' : formatValue(storedValue)),
      placeholder: defaultRate ? formatValue(defaultRate) : undefined,
      error: errors[name],
      onChangeText: (text: string) => changeDraft(name, text),
      onBlur: saveDrafts,
    };
  }

  function openFederalStateSheet() {
    navigation.navigate('FederalStateSheet', { propertyId });
  }

  function requestInput(input: RequiredInput) {
    if (input === 'price' || input === 'areaSqm') {
      navigation.navigate('PropertyForm', { propertyId });
    } else if (input === 'federalState') {
      openFederalStateSheet();
    } else {
      inputsRef.current[input]?.focus();
    }
  }

  return {
    ...buildFigureRows(t, formatters, { ...property, ...values }),
    federalState,
    canChooseFederalState: property.country === 'DE' || federalState !== null,
    taxReferenceMonth: moment(TRANSFER_TAX_REFERENCE_MONTH)
      .locale(language)
      .format('MMMM YYYY'),
    saveError,
    saveDrafts,
    getFieldProps,
    openFederalStateSheet,
    requestInput,
  };
}

export type DealFiguresViewModel = ReturnType<typeof useDealFiguresViewModel>;
