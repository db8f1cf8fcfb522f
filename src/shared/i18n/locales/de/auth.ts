import type { auth as source } from '../en/auth';

export const auth: typeof source = {
  tagline: 'Vom Erstkontakt bis zum Notar.',
  login: 'Anmelden',
  register: 'Konto erstellen',
  name: 'Name',
  namePlaceholder: 'Wie Sie Ihre Nachrichten zeichnen',
  email: 'E-Mail',
  emailPlaceholder: 'name@example.de',
  password: 'Passwort',
  emailTaken:
    'Für diese Adresse gibt es schon ein Konto. Bitte melden Sie sich an.',
  invalidCredentials: 'E-Mail-Adresse oder Passwort stimmt nicht.',
  expired: {
    title: 'Bitte melden Sie sich erneut an',
    message: 'Ihre Daten und offenen Änderungen bleiben erhalten.',
  },
  account: 'Konto',
  signOut: 'Abmelden',
  signOutPrompt: {
    title: 'Abmelden?',
    message:
      'Ihre Daten bleiben in Ihrem Konto. Der Assistenten-Chat und die Erinnerungen werden von diesem Gerät entfernt.',
    unsynced_one:
      '{{count}} Änderung ist noch nicht synchronisiert und geht verloren.',
    unsynced_other:
      '{{count}} Änderungen sind noch nicht synchronisiert und gehen verloren.',
    confirmUnsynced: 'Trotzdem abmelden',
  },
};
