import type { Property } from '@giebel/core';
import type { ComponentType } from 'react';
export { contactRoutes } from './routes';
export const ContactsScreen: ComponentType = () => null;
export const ContactsField: ComponentType<{
  contactIds: string[];
  onChange(contactIds: string[]): void;
}> = () => null;
export const LinkedContactsCard: ComponentType<{ property: Property }> = () =>
  null;
export const usePropertyContactActions: (property: Property) => {
  canCall: boolean;
  canMail: boolean;
  startCall(taskId?: string): void;
  startMail(): void;
} = () => ({ canCall: false, canMail: false, startCall() {}, startMail() {} });
export {
  buildContactCreate,
  type NewContact,
} from './application/contactUseCases';
