import { templateFieldsSchema } from '@giebel/core';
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
import { useAppNavigation, type RouteParams } from '../../../shared/navigation';
import { useAction, useDeletionPrompt } from '../../../shared/ui';
import { usePaywall } from '../../billing';
import {
  createTemplate,
  deleteTemplate,
  TemplatePlanError,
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
        ? updateRecord(
            session,
            'template',
            template.id,
            pickEditedFields(form, values),
          )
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

  const requestDeletion = useDeletionPrompt({
    title: t('templates.deletePrompt.title'),
    message: t('templates.deletePrompt.message'),
    async onConfirm() {
      if (template) {
        await deleteTemplate(session, template.id);
      }
      closeForm();
    },
  });

  return {
    form,
    isEditing: template !== undefined,
    submitForm,
    requestDeletion,
  };
}
