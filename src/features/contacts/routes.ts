import type { ContactType } from '@giebel/core';
import { defineRoute } from '../../shared/navigation';
import { CallPropertySheet } from './screens/CallPropertySheet';
import { ContactChoiceSheet } from './screens/ContactChoiceSheet';
import { ContactDetailScreen } from './screens/ContactDetailScreen';
import { ContactFormScreen } from './screens/ContactFormScreen';
import { ContactPickerScreen } from './screens/ContactPickerScreen';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    ContactDetail: { contactId: string };
    ContactForm: { contactId?: string; type?: ContactType };
    ContactPicker: { preferredIds?: string[] };
    ContactChoiceSheet: { contactIds: string[]; field: 'phone' | 'email' };
    CallPropertySheet: { contactId: string };
  }
}

export const contactRoutes = [
  defineRoute('ContactDetail', 'page', ContactDetailScreen),
  defineRoute('ContactForm', 'modal', ContactFormScreen),
  defineRoute('ContactPicker', 'modal', ContactPickerScreen),
  defineRoute('ContactChoiceSheet', 'sheet', ContactChoiceSheet),
  defineRoute('CallPropertySheet', 'sheet', CallPropertySheet),
];
