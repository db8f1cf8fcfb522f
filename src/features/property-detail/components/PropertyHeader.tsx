import {
  formatAddress,
  getPricePerSqm,
  isPropertyArchived,
  type Property,
} from '@giebel/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import {
  Badge,
  FigureCard,
  LinkButton,
  PropertyImage,
  STATUS_TONES,
  Text,
  Touchable,
} from '../../../shared/ui';
import { formatStatus, getDaysInStatus } from '../../properties';
import type { PropertyDetailViewModel } from '../hooks/usePropertyDetailViewModel';
import { StageProgress } from './StageProgress';

/** A longer title would push the actions off a small screen at heading size. */
const MAX_HEADING_LENGTH = 48;

function StatusControl({
  property,
  openStatusSheet,
  reopenProperty,
}: PropertyDetailViewModel) {
  const { t } = useTranslation();
  const dayCount = getDaysInStatus(property, useNow());
  const statusLabel = formatStatus(t, property);
  const tone = STATUS_TONES[property.status];
  if (isPropertyArchived(property)) {
    return (
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Badge tone={tone} label={statusLabel} />
        <LinkButton
          icon={RotateCcw}
          label={t('properties.reopen')}
          onPress={reopenProperty}
        />
      </View>
    );
  }
  const duration =
    dayCount === 0
      ? t('propertyDetail.justChanged')
      : t('common.days.count', { count: dayCount });
  return (
    <Touchable
      aria-label={`${t('properties.changeStatus')}, ${statusLabel}`}
      onPress={openStatusSheet}
      className="-my-1.5 max-w-full justify-center self-start"
    >
      <Badge
        tone={tone}
        label={`${statusLabel} · ${duration}`}
        trailingIcon={ChevronDown}
      />
    </Touchable>
  );
}

function KeyFigures({ property }: { property: Property }) {
  const { t } = useTranslation();
  const { formatPrice, formatNumber, formatArea } = useFormatters();
  const figures = [
    {
      label: t('properties.fields.price'),
      value: property.price,
      formatValue: formatPrice,
    },
    {
      label: t('properties.fields.rooms'),
      value: property.rooms,
      formatValue: formatNumber,
    },
    {
      label: t('propertyDetail.area'),
      value: property.areaSqm,
      formatValue: formatArea,
    },
    {
      label: t('propertyDetail.perSqm'),
      value: getPricePerSqm(property),
      formatValue: formatPrice,
    },
  ];
  return (
    <FigureCard
      figures={figures.map(({ label, value, formatValue }) => ({
        label,
        value: value === null ? null : formatValue(value),
      }))}
    />
  );
}

export function PropertyHeader(viewModel: PropertyDetailViewModel) {
  const { property } = viewModel;
  const address = formatAddress(property);
  return (
    <>
      <View className="flex-row gap-3.5">
        <PropertyImage property={property} size={72} />
        <View className="flex-1">
          <Text
            role="heading"
            variant={
              property.title.length > MAX_HEADING_LENGTH
                ? 'rowTitle'
                : 'heading'
            }
          >
            {property.title}
          </Text>
          {address !== '' && <Text variant="secondary">{address}</Text>}
          <StatusControl {...viewModel} />
        </View>
      </View>
      <StageProgress property={property} />
      <KeyFigures property={property} />
    </>
  );
}
