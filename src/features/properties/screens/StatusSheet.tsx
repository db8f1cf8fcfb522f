import { PROPERTY_STATUSES } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import { RadioList, Sheet, STATUS_TONES } from '../../../shared/ui';
import { useStatusViewModel } from '../hooks/useStatusViewModel';

export function StatusSheet({ route }: ScreenProps<'StatusSheet'>) {
  const { t } = useTranslation();
  const viewModel = useStatusViewModel(route.params.propertyId);
  return (
    viewModel && (
      <Sheet
        title={t('properties.changeStatus')}
        subtitle={viewModel.property.title}
      >
        <RadioList
          options={PROPERTY_STATUSES.map(status => ({
            value: status,
            label: t(`common.statuses.${status}`),
          }))}
          value={viewModel.property.status}
          onChange={viewModel.selectStatus}
          dotTones={STATUS_TONES}
        />
      </Sheet>
    )
  );
}
