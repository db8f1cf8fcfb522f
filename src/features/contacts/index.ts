export {
  buildContactCreate,
  type NewContact,
} from './application/contactUseCases';
export { ContactsField } from './components/ContactsField';
export { LinkedContactsCard } from './components/LinkedContactsCard';
export {
  canReceiveSms,
  getSignificantDigits,
  normalizePhoneNumber,
} from './domain/phoneNumber';
export { useContactPicker } from './hooks/useContactPicker';
export { useContacts } from './hooks/useContacts';
export { usePropertyContactActions } from './hooks/usePropertyContactActions';
export { contactRoutes } from './routes';
export { ContactsScreen } from './screens/ContactsScreen';
