import type { PropertyStatus } from '@giebel/core';
import { useRecord, useUserSession } from '../../../shared/context';
import {
  useAppNavigation,
  useCloseWhenMissing,
} from '../../../shared/navigation';
import { useAction } from '../../../shared/ui';
import { changePropertyStatus } from '../application/propertyUseCases';

export function useStatusViewModel(propertyId: string) {
  const navigation = useAppNavigation();
  const session = useUserSession();
  const property = useRecord('property', propertyId);
  const { runAction } = useAction();
  useCloseWhenMissing(!property);

  return (
    property && {
      property,
      selectStatus(status: PropertyStatus) {
        if (status === 'won' || status === 'rejected') {
          navigation.replace('ArchiveSheet', { propertyId, status });
          return;
        }
        runAction(async () => {
          await changePropertyStatus(session, property, status);
          navigation.goBack();
        });
      },
    }
  );
}
