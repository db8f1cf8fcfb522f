import {
  FEDERAL_STATES,
  TRANSFER_TAX_PERCENT_BY_STATE,
  type FederalState,
} from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { useRecord, useUserSession } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import {
  useCloseWhenMissing,
  type ScreenProps,
} from '../../../shared/navigation';
import { ChoiceSheet } from '../../../shared/ui';
import { changeFederalState } from '../application/changeFederalState';

export function FederalStateSheet({ route }: ScreenProps<'FederalStateSheet'>) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const session = useUserSession();
  const property = useRecord('property', route.params.propertyId);
  useCloseWhenMissing(!property);
  if (!property) {
    return null;
  }
  const stateOptions = FEDERAL_STATES.map(state => ({
    value: state,
    label: `${t(`dealFigures.federalStates.${state}`)} · ${formatPercent(TRANSFER_TAX_PERCENT_BY_STATE[state])}`,
  })).sort((left, right) => left.label.localeCompare(right.label));
  return (
    <ChoiceSheet<FederalState | ''>
      title={t('dealFigures.federalState')}
      subtitle={t('dealFigures.federalStateEffect')}
      options={[
        ...stateOptions,
        { value: '', label: t('dealFigures.noFederalState') },
      ]}
      value={property.federalState ?? ''}
      onSelect={state => changeFederalState(session, property, state || null)}
    />
  );
}
