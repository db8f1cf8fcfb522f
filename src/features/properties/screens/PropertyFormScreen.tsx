import { useRecord } from '../../../shared/context';
import type { ScreenProps } from '../../../shared/navigation';
import { PropertyForm } from '../components/PropertyForm';

export function PropertyFormScreen({ route }: ScreenProps<'PropertyForm'>) {
  return (
    <PropertyForm property={useRecord('property', route.params.propertyId)} />
  );
}
