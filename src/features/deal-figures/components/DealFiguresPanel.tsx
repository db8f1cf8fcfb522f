import type { Property } from '@giebel/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Card,
  IconTile,
  ListRow,
  SectionHeader,
  Text,
} from '../../../shared/ui';
import type { InputName } from '../domain/inputDrafts';
import {
  useDealFiguresViewModel,
  type DealFiguresViewModel,
} from '../hooks/useDealFiguresViewModel';
import { FigureTable } from './FigureTable';
import { MaximumPriceCard } from './MaximumPriceCard';
import { NumberField } from './NumberField';

function FieldRow({
  names,
  getFieldProps,
}: DealFiguresViewModel & { names: InputName[] }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {names.map(name => (
        <NumberField
          key={name}
          className="w-[96px] grow"
          {...getFieldProps(name)}
        />
      ))}
    </View>
  );
}

interface DealFiguresPanelProps {
  property: Property;
  /** The panel stays mounted while it is hidden, which keeps its unsaved text. */
  isVisible: boolean;
}

export function DealFiguresPanel({
  property,
  isVisible,
}: DealFiguresPanelProps) {
  const { t } = useTranslation();
  const viewModel = useDealFiguresViewModel(property);
  const { federalState, saveError } = viewModel;
  if (!isVisible) {
    return null;
  }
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
        <FieldRow {...viewModel} names={['monthlyRent', 'monthlyCosts']} />
        <Text variant="caption">{t('dealFigures.costsHint')}</Text>
      </View>
      <FieldRow {...viewModel} names={['offerPrice', 'targetYieldPercent']} />
      <MaximumPriceCard {...viewModel} />
      <View>
        <SectionHeader title={t('dealFigures.purchaseCosts')} />
        <FigureTable {...viewModel} rows={viewModel.costRows} />
      </View>
      <FieldRow
        {...viewModel}
        names={['transferTaxPercent', 'notaryPercent', 'brokerPercent']}
      />
      <Card>
        <ListRow
          leading={<IconTile icon={Landmark} tone="info" />}
          title={t('dealFigures.federalState')}
          subtitle={t(
            federalState
              ? `dealFigures.federalStates.${federalState}`
              : 'dealFigures.noFederalState',
          )}
          onPress={viewModel.openFederalStateSheet}
        />
      </Card>
      <Text variant="caption">
        {t('dealFigures.footnote', { month: viewModel.taxReferenceMonth })}
      </Text>
    </>
  );
}
