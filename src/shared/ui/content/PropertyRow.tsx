import type { Property } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { PropertyImage } from '../illustrations/PropertyImage';
import { ListRow } from './ListRow';

export function PropertyRow({
  property,
  onPress,
}: {
  property: Property;
  onPress(): void;
}) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<PropertyImage property={property} size={40} />}
      title={property.title}
      subtitle={[
        t(`common.statuses.${property.status}`),
        property.street || property.city,
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={onPress}
    />
  );
}
