import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  updateRecord,
  useRecord,
  useUserSession,
} from '../../../shared/context';
import {
  pickEditedFields,
  useDiscardGuard,
  useZodForm,
} from '../../../shared/forms';
import {
  useAppNavigation,
  useCloseWhenMissing,
  type RouteParams,
} from '../../../shared/navigation';
import { useAction, useDeletionPrompt } from '../../../shared/ui';
import { useContacts } from '../../contacts';
import {
  deleteHistoryEntry,
  logManualEntry,
} from '../application/historyUseCases';
import {
  entryFormSchema,
  type EntryFormValues,
} from '../domain/entryFormSchema';

export function useHistoryEntryViewModel({
  propertyId,
  entryId,
}: RouteParams['HistoryEntrySheet']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const entry = useRecord('historyEntry', entryId);
  const property = useRecord('property', propertyId);
  const { runAction } = useAction();
  // The entry's contact stays selectable after it was unlinked from the property.
  const [contactIds] = useState(() =>
    Array.from(
      new Set([entry?.contactId ?? [], property?.contactIds ?? []].flat()),
    ),
  );
  const form = useZodForm(
    entryFormSchema,
    entry ?? {
      direction: 'in',
      channel: 'email',
      contactId: contactIds[0] ?? null,
      text: '',
      at: session.clock.now().toISOString(),
    },
  );
  const releaseGuard = useDiscardGuard(
    Boolean(form.formState.dirtyFields.text && property),
  );
  useCloseWhenMissing(!property);

  function closeSheet() {
    releaseGuard();
    navigation.goBack();
  }

  async function saveEntry(values: EntryFormValues) {
    const editedFields = pickEditedFields(form, values);
    if (editedFields.at && new Date(editedFields.at) > session.clock.now()) {
      form.setError('at', { message: t('history.futureTime') });
      return;
    }
    await (entry
      ? updateRecord(session, 'historyEntry', entry.id, editedFields)
      : logManualEntry(session, { ...values, propertyId }));
    closeSheet();
  }

  const requestDeletion = useDeletionPrompt({
    title: t('history.deletePrompt.title'),
    message: t('history.deletePrompt.message'),
    async onConfirm() {
      if (entry) {
        await deleteHistoryEntry(session, entry.id);
      }
      closeSheet();
    },
  });

  return {
    form,
    isEditing: entry !== undefined,
    propertyTitle: property?.title,
    contacts: useContacts(contactIds),
    submitForm: () => runAction(form.handleSubmit(saveEntry)),
    requestDeletion,
  };
}
