import type { RejectionReason } from '@giebel/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChildRecords,
  useRecord,
  useUserSession,
} from '../../../shared/context';
import {
  useAppNavigation,
  useCloseWhenMissing,
  type RouteParams,
} from '../../../shared/navigation';
import { showToast, useAction } from '../../../shared/ui';
import { changePropertyStatus } from '../application/propertyUseCases';

export function useArchiveViewModel({
  propertyId,
  status,
}: RouteParams['ArchiveSheet']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const property = useRecord('property', propertyId);
  const tasks = useChildRecords('task', propertyId);
  const { runAction } = useAction();
  const [selectedReason, setSelectedReason] = useState<RejectionReason | null>(
    null,
  );
  useCloseWhenMissing(!property);

  return (
    property && {
      propertyTitle: property.title,
      openTaskCount: tasks.filter(task => !task.done).length,
      selectedReason,
      toggleReason: (reason: RejectionReason) =>
        setSelectedReason(reason === selectedReason ? null : reason),
      confirmStatus: () =>
        runAction(async () => {
          await changePropertyStatus(session, property, status, selectedReason);
          navigation.goBack();
          showToast({ message: t(`properties.archive.${status}.toast`) });
        }),
    }
  );
}
