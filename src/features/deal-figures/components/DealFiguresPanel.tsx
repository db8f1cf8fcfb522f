import type { Property } from '@giebel/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Card,
  FieldRow,
  IconTile,
  ListRow,
  SectionHeader,
  Text,
} from '../../../shared/ui';
import type { InputName } from '../domain/inputDrafts';
import type { AutosavedInputs } from '../hooks/useAutosavedInputs';
import {
  useDealFiguresViewModel,
  type DealFiguresViewModel,
} from '../hooks/useDealFiguresViewModel';
import { FigureTable } from './FigureTable';
import { MaximumPriceCard } from './MaximumPriceCard';
import { NumberField } from './NumberField';

function InputRow({
  names,
  getFieldProps,
}: DealFiguresViewModel & { names: InputName[] }) {
  return (
    <FieldRow>
      {names.map(name => (
        <NumberField
          key={name}
          className="w-[96px] grow"
          {...getFieldProps(name)}
        />
      ))}
    </FieldRow>
  );
}

function FederalStateCard({
  federalState,
  taxReferenceMonth,
  openFederalStateSheet,
}: DealFiguresViewModel) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <ListRow
          leading={<IconTile icon={Landmark} tone="info" />}
          title={t('dealFigures.federalState')}
          subtitle={t(
            federalState
              ? `dealFigures.federalStates.${federalState}`
              : 'dealFigures.noFederalState',
          )}
          onPress={openFederalStateSheet}
        />
      </Card>
      <Text variant="caption">
        {t('dealFigures.footnote', { month: taxReferenceMonth })}
      </Text>
    </>
  );
}

interface DealFiguresPanelProps {
  property: Property;
  /** The screen holds these, so that unsaved text outlasts a change of segment. */
  inputs: AutosavedInputs;
}

export function DealFiguresPanel({ property, inputs }: DealFiguresPanelProps) {
  const { t } = useTranslation();
  const viewModel = useDealFiguresViewModel(property, inputs);
  const { saveError } = viewModel;
  return (
    <>
      <FigureTable {...viewModel} rows={viewModel.yieldRows} />
      {saveError !== undefined && (
        <Banner
          tone="warning"
          icon={CircleAlert}
          title={t('dealFigures.saveAgain')}
          message={saveError}
          onPress={viewModel.saveDrafts}
        />
      )}
      <View className="gap-1.5">
        <InputRow {...viewModel} names={['monthlyRent', 'monthlyCosts']} />
        <Text variant="caption">{t('dealFigures.costsHint')}</Text>
      </View>
      <InputRow {...viewModel} names={['offerPrice', 'targetYieldPercent']} />
      <MaximumPriceCard {...viewModel} />
      <View>
        <SectionHeader title={t('dealFigures.purchaseCosts')} />
        <FigureTable {...viewModel} rows={viewModel.costRows} />
      </View>
      <InputRow
        {...viewModel}
        names={['transferTaxPercent', 'notaryPercent', 'brokerPercent']}
      />
      {viewModel.canChooseFederalState && <FederalStateCard {...viewModel} />}
    </>
  );
}
