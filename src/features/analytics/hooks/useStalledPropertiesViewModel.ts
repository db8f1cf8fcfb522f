import { useMemo } from 'react';
import { useNow, useRecords } from '../../../shared/context';
import { selectStalledStages } from '../domain/stalledStages';

export function useStalledPropertiesViewModel() {
  const properties = useRecords('property');
  const now = useNow();
  const sections = useMemo(
    () =>
      selectStalledStages(properties, now).map(stalledStage => ({
        key: stalledStage.stage,
        data: stalledStage.properties,
      })),
    [properties, now],
  );
  return { sections };
}
