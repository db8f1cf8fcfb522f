import { templateFieldsSchema } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { useRecord, useUserSession } from '../../../shared/context';
import {
  pickEditedFields,
  useDiscardGuard,
  useZodForm,
} from '../../../shared/forms';
import { useAppNavigation, type RouteParams } from '../../../shared/navigation';
import { useAction, useConfirmation } from '../../../shared/ui';
import { usePaywall } from '../../billing';
import {
  createTemplate,
  deleteTemplate,
  TemplatePlanError,
  updateTemplate,
  type NewTemplate,
} from '../application/templateUseCases';
import { findBuiltInTemplate } from '../domain/builtInTemplates';

const templateFormSchema = templateFieldsSchema
  .omit({ builtIn: true })
  .refine(({ body }) => body.trim() !== '', {
    path: ['body'],
    params: { reason: 'required' },
  });
const EMPTY_TEMPLATE: NewTemplate = { name: '', body: '', channel: 'email' };

export function useTemplateFormViewModel({
  templateId,
  builtInTemplateId,
}: RouteParams['TemplateForm']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const template = useRecord('template', templateId);
  const openPaywall = usePaywall();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  const { name, body, channel } =
    template ?? findBuiltInTemplate(builtInTemplateId) ?? EMPTY_TEMPLATE;
  const form = useZodForm(templateFormSchema, { name, body, channel });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  function closeForm() {
    releaseGuard();
    navigation.goBack();
  }

  async function saveTemplate(values: NewTemplate) {
    try {
      await (template
        ? updateTemplate(session, template.id, pickEditedFields(form, values))
        : createTemplate(session, values));
      closeForm();
    } catch (error) {
      if (!(error instanceof TemplatePlanError)) {
        throw error;
      }
      openPaywall('templates', submitForm);
    }
  }

  function submitForm() {
    runAction(form.handleSubmit(saveTemplate));
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('templates.deletePrompt.title'),
      message: t('templates.deletePrompt.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && template) {
      await deleteTemplate(session, template.id);
      closeForm();
    }
  }

  return {
    form,
    isEditing: template !== undefined,
    submitForm,
    requestDeletion: () => runAction(confirmDeletion),
  };
}
