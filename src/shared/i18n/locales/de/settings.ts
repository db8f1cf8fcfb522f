import type { settings as source } from '../en/settings';

export const settings: typeof source = {
  title: 'Einstellungen',
  general: 'Allgemein',
  displayName: 'Ihr Name',
  displayNameHint: 'Er steht unter den Nachrichten aus Ihren Vorlagen.',
  addDisplayName: 'Namen hinzufügen',
  language: 'Sprache',
  deviceLanguage: 'Wie das Gerät',
  languages: { en: 'English', de: 'Deutsch' },
  appearance: 'Darstellung',
  appearances: { system: 'Automatisch', light: 'Hell', dark: 'Dunkel' },
  importExport: 'Import und Export',
  terms: 'Nutzungsbedingungen',
  privacy: 'Datenschutz',
};
