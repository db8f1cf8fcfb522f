import type { auth as source } from '../en/auth';

export const auth: typeof source = {
  tagline: 'Vom Erstkontakt bis zum Notar.',
  login: 'Anmelden',
  register: 'Konto erstellen',
  name: 'Name',
  namePlaceholder: 'Vor- und Nachname',
  email: 'E-Mail',
  emailPlaceholder: 'name@example.de',
  password: 'Passwort',
  newPassword: 'Neues Passwort',
  passwordChanged: 'Passwort geändert',
  or: 'oder',
  appleFailed:
    'Die Anmeldung mit Apple hat nicht geklappt. Bitte versuchen Sie es erneut.',
  signedInWithApple: 'Mit Apple angemeldet',
  errors: {
    email_taken:
      'Für diese Adresse gibt es schon ein Konto. Bitte melden Sie sich an.',
    invalid_credentials: 'E-Mail-Adresse oder Passwort stimmt nicht.',
    invalid_reset_code:
      'Der Code ist falsch oder nicht mehr gültig. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    incorrect_password: 'Das ist nicht Ihr aktuelles Passwort.',
  },
  expired: {
    title: 'Bitte erneut anmelden',
    message: 'Ihre Daten und offenen Änderungen bleiben erhalten.',
    remove: 'Daten vom Gerät entfernen',
    removePrompt: {
      title: 'Ihre Daten von diesem Gerät entfernen?',
      message:
        'Nicht übertragene Änderungen, der Assistenten-Chat und die Erinnerungen gehen verloren. In Ihrem Konto wird nichts gelöscht.',
      confirm: 'Daten entfernen',
    },
  },
  forgot: {
    title: 'Passwort vergessen?',
    message:
      'Wir senden Ihnen per E-Mail einen Code, mit dem Sie ein neues festlegen.',
    send: 'Code senden',
    hasCode: 'Ich habe schon einen Code',
  },
  reset: {
    title: 'Code eingeben',
    message:
      'Falls es für {{email}} ein Konto mit Passwort gibt, ist ein Code unterwegs. Er gilt {{minutes}} Minuten.',
    code: 'Code',
    codePlaceholder: '{{length}} Ziffern',
    save: 'Speichern und anmelden',
    resend: 'Neuen Code senden',
    resent: 'Neuer Code angefordert. Es gilt nur der neueste.',
  },
  changePassword: {
    title: 'Passwort ändern',
    hint: 'Ihre anderen Geräte werden abgemeldet.',
    current: 'Aktuelles Passwort',
  },
  deletion: {
    title: 'Konto löschen',
    message:
      'Ihr Konto wird mit allen Inhalten gelöscht, auch mit Notizen, Verlauf und Vorlagen.',
    properties: 'Objekte',
    contacts: 'Kontakte',
    tasks: 'Aufgaben',
    subscription: {
      title: 'Ein Abo läuft weiter',
      message: 'Falls Sie Premium nutzen, kündigen Sie es im Store.',
    },
    export: 'Daten vorher exportieren',
    offline: 'Zum Löschen brauchen Sie eine Verbindung.',
    prompt: {
      title: 'Konto endgültig löschen?',
      message:
        'Das lässt sich nicht rückgängig machen. Ein Abo läuft weiter, bis Sie es im Store kündigen.',
      confirm: 'Endgültig löschen',
    },
    done: 'Ihr Konto wurde gelöscht',
  },
  account: 'Konto',
  signOut: 'Abmelden',
  signOutPrompt: {
    title: 'Abmelden?',
    message:
      'Ihre Daten bleiben in Ihrem Konto. Der Assistenten-Chat und die Erinnerungen werden von diesem Gerät entfernt.',
    unsynced_one:
      '{{count}} Änderung ist noch nicht übertragen und geht verloren.',
    unsynced_other:
      '{{count}} Änderungen sind noch nicht übertragen und gehen verloren.',
    confirmUnsynced: 'Trotzdem abmelden',
  },
};
