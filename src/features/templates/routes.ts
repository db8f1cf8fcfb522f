import { defineRoute } from '../../shared/navigation';
import { BuiltInTemplateSheet } from './screens/BuiltInTemplateSheet';
import { MessagePropertyPickerScreen } from './screens/MessagePropertyPickerScreen';
import { SendMessageScreen } from './screens/SendMessageScreen';
import { TemplateFormScreen } from './screens/TemplateFormScreen';
import { TemplatePickerSheet } from './screens/TemplatePickerSheet';
import { TemplatesScreen } from './screens/TemplatesScreen';

type SendMessageParams = { propertyId?: string; contactId?: string } & (
  { templateId: string } | { draft: string }
);

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Templates: undefined;
    /** Edits templateId, or creates a template that starts as a copy of builtInTemplateId. */
    TemplateForm: { templateId?: string; builtInTemplateId?: string };
    BuiltInTemplateSheet: { templateId: string };
    TemplatePicker: { propertyId: string };
    SendMessage: SendMessageParams;
    MessagePropertyPicker: { message: SendMessageParams; contactId?: string };
  }
}

export const templateRoutes = [
  defineRoute('Templates', 'page', TemplatesScreen),
  defineRoute('TemplateForm', 'modal', TemplateFormScreen),
  defineRoute('BuiltInTemplateSheet', 'sheet', BuiltInTemplateSheet),
  defineRoute('TemplatePicker', 'sheet', TemplatePickerSheet),
  defineRoute('SendMessage', 'modal', SendMessageScreen),
  defineRoute('MessagePropertyPicker', 'modal', MessagePropertyPickerScreen),
];
