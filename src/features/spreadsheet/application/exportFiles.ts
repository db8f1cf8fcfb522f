import type { TFunction } from 'i18next';
import moment from 'moment';
import type { UseCaseContext } from '../../../shared/context';
import type { TextFile } from '../../../shared/ports';
import { formatPropertiesCsv } from '../domain/formatPropertiesCsv';

const JSON_FORMAT_VERSION = 1;

function createFileName({ clock }: UseCaseContext, extension: string): string {
  return `Giebel-${moment(clock.now()).format('YYYY-MM-DD')}.${extension}`;
}

export function createPropertiesFile(
  context: UseCaseContext,
  t: TFunction,
): TextFile {
  const { store } = context;
  return {
    name: createFileName(context, 'csv'),
    mediaType: 'text/csv',
    text: formatPropertiesCsv(t, {
      properties: store.listRecords('property'),
      contacts: store.listRecords('contact'),
      tasks: store.listRecords('task'),
    }),
  };
}

/** Includes unsynced changes, and the history entries that the free plan hides. */
export function createAccountFile(
  context: UseCaseContext,
  chatMessages: readonly object[],
): TextFile {
  const { store, clock, getAccount } = context;
  const content = {
    formatVersion: JSON_FORMAT_VERSION,
    exportedAt: clock.now(),
    account: getAccount(),
    settings: store.getSettings(),
    properties: store.listRecords('property'),
    contacts: store.listRecords('contact'),
    tasks: store.listRecords('task'),
    historyEntries: store.listRecords('historyEntry'),
    templates: store.listRecords('template'),
    chatMessages,
  };
  return {
    name: createFileName(context, 'json'),
    mediaType: 'application/json',
    text: JSON.stringify(content),
  };
}
