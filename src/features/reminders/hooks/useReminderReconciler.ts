import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useUserSession } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { queryKeys } from '../../../shared/infrastructure';
import { showToast } from '../../../shared/ui';
import { ReminderReconciler } from '../application/ReminderReconciler';
import { getReminderText } from '../domain/reminderText';

/** A change of language restarts the reconciler, which rewrites the pending notifications. */
export function useReminderReconciler(): void {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const queryClient = useQueryClient();
  const { store, clock } = useUserSession();
  const { notifier, subscribeToForeground } = useServices();
  useEffect(
    () =>
      new ReminderReconciler({
        store,
        clock,
        notifier,
        subscribeToForeground,
        getText: reminder => getReminderText(t, formatters, reminder),
        onPermissionRead: permission =>
          queryClient.setQueryData(
            queryKeys.notificationPermission,
            permission,
          ),
        onFailure(error) {
          console.error(error);
          showToast({ message: t('reminders.failure'), isError: true });
        },
      }).startReconciling(),
    [store, clock, notifier, subscribeToForeground, t, formatters, queryClient],
  );
}
