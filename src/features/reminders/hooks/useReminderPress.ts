import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useUserSession } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { showToast } from '../../../shared/ui';

/** Opens the property of a tapped notification. */
export function useReminderPress(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { store } = useUserSession();
  const { notifier } = useServices();
  useEffect(
    () =>
      notifier.subscribeToPress(propertyId => {
        if (store.getRecord('property', propertyId)) {
          // navigate would reuse an open property screen, along with its unsaved note.
          navigation.push('PropertyDetail', { propertyId });
        } else {
          showToast({ message: t('reminders.missingProperty'), isError: true });
        }
      }),
    [navigation, notifier, store, t],
  );
}
