import { useMemo } from 'react';
import { useRecord } from '../../../shared/context';
import type { ScreenProps } from '../../../shared/navigation';
import { PropertyForm } from '../components/PropertyForm';

export function PropertyFormScreen({ route }: ScreenProps<'PropertyForm'>) {
  const { propertyId, sourceUrl } = route.params;
  const initialFields = useMemo(
    () => (sourceUrl ? { sourceUrl } : undefined),
    [sourceUrl],
  );
  return (
    <PropertyForm
      property={useRecord('property', propertyId)}
      initialFields={initialFields}
    />
  );
}
