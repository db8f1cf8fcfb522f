import { selectOpenTasks } from '@giebel/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChildRecords,
  useRecord,
  useUserSession,
} from '../../../shared/context';
import { useDiscardGuard } from '../../../shared/forms';
import {
  useAppNavigation,
  useCloseWhenMissing,
  type RouteParams,
} from '../../../shared/navigation';
import { useAction } from '../../../shared/ui';
import { useAutosavedInputs } from '../../deal-figures';
import {
  addPropertyNote,
  NotesTooLongError,
  reopenProperty,
} from '../../properties';

export const DETAIL_SEGMENTS = ['history', 'notes', 'figures'] as const;
export type DetailSegment = (typeof DETAIL_SEGMENTS)[number];

export function usePropertyDetailViewModel({
  propertyId,
  segment: initialSegment = 'history',
}: RouteParams['PropertyDetail']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const property = useRecord('property', propertyId);
  const tasks = useChildRecords('task', propertyId);
  const { runAction } = useAction();
  const [segment, setSegment] = useState(initialSegment);
  const [noteDraft, setNoteDraft] = useState<{ text: string; error?: string }>({
    text: '',
  });
  const figureInputs = useAutosavedInputs(propertyId);
  const hasNoteDraft = noteDraft.text.trim() !== '';
  useDiscardGuard(
    property !== undefined && (hasNoteDraft || figureInputs.hasDrafts),
    async () => (await figureInputs.saveDrafts()) && !hasNoteDraft,
  );
  useCloseWhenMissing(!property);

  return (
    property && {
      property,
      openTasks: selectOpenTasks(tasks, [property]).map(({ task }) => task),
      segment,
      noteDraft,
      hasNoteDraft,
      figureInputs,
      setSegment,
      changeNoteText: (text: string) => setNoteDraft({ text }),
      addNote: () =>
        runAction(async () => {
          try {
            await addPropertyNote(session, property, noteDraft.text);
            setNoteDraft({ text: '' });
          } catch (error) {
            if (!(error instanceof NotesTooLongError)) {
              throw error;
            }
            setNoteDraft({
              ...noteDraft,
              error: t('propertyDetail.notes.tooLong'),
            });
          }
        }),
      reopenProperty: () => runAction(() => reopenProperty(session, property)),
      openActions: () =>
        navigation.navigate('PropertyActionsSheet', { propertyId }),
      openForm: () => navigation.navigate('PropertyForm', { propertyId }),
      openLogSheet: () =>
        navigation.navigate('HistoryEntrySheet', { propertyId }),
      openStatusSheet: () => navigation.navigate('StatusSheet', { propertyId }),
      openTaskSheet: (taskId?: string) =>
        navigation.navigate('TaskSheet', { propertyId, taskId }),
      openTemplatePicker: () =>
        navigation.navigate('TemplatePicker', { propertyId }),
    }
  );
}

export type PropertyDetailViewModel = NonNullable<
  ReturnType<typeof usePropertyDetailViewModel>
>;
