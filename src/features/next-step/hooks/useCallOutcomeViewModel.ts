import { MAX_NOTES_LENGTH, textSchema } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRecord, useUserSession } from '../../../shared/context';
import { useDiscardGuard, useZodForm } from '../../../shared/forms';
import {
  useAppNavigation,
  useCloseWhenMissing,
  type RouteParams,
} from '../../../shared/navigation';
import { showToast, useAction } from '../../../shared/ui';
import { saveNextStep } from '../application/saveNextStep';
import { useNextStepFields } from './useNextStepFields';

export const CALL_OUTCOMES = ['reached', 'noAnswer', 'voicemail'] as const;

const callFormSchema = z.object({
  outcome: z.enum(CALL_OUTCOMES),
  note: textSchema.trim().max(MAX_NOTES_LENGTH),
});

export function useCallOutcomeViewModel({
  propertyId,
  contactId,
  taskId,
}: RouteParams['CallOutcomeSheet']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const contact = useRecord('contact', contactId);
  const { runAction } = useAction();
  const form = useZodForm(callFormSchema, { outcome: 'reached', note: '' });
  const isReached = form.watch('outcome') === 'reached';
  const fields = useNextStepFields({
    propertyId,
    taskId,
    reachedStage: isReached ? 'contacted' : undefined,
    isRetry: !isReached,
  });
  const { property } = fields;
  const releaseGuard = useDiscardGuard(
    Boolean(form.formState.dirtyFields.note && property),
  );
  useCloseWhenMissing(!property);

  async function saveOutcome({
    outcome,
    note,
  }: z.output<typeof callFormSchema>) {
    const outcomeText = t(`nextStep.call.entryTexts.${outcome}`);
    const text = isReached && note ? note : `${outcomeText} ${note}`.trim();
    await saveNextStep(session, {
      ...fields.nextStep,
      call: { contactId: contact?.id ?? null, text },
    });
    releaseGuard();
    navigation.goBack();
    showToast({ message: t('nextStep.call.logged') });
  }

  return {
    form,
    fields,
    isReached,
    subtitle: [contact?.name, property?.title].filter(Boolean).join(' · '),
    submitForm: () => runAction(form.handleSubmit(saveOutcome)),
  };
}
