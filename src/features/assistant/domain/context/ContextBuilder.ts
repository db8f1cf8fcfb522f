import type {
  AssistantContext,
  ContextProperty,
  HistoryEntry,
  Property,
  Task,
  Template,
} from '@giebel/core';
import type { RecordStore } from '../../../../shared/infrastructure';
import { describeProperty, summarizeProperty } from './describeProperty';
import { truncateText } from './truncateText';

/** Characters of JSON. With the server's short ids, they make about 12,000 tokens. */
export const CONTEXT_BUDGET = 40_000;

export const EXCERPT_LENGTH = 600;

const MAX_TASK_NOTE_LENGTH = 300;
const MAX_TEMPLATE_LENGTH = 1500;

type RecordLists = Pick<
  AssistantContext,
  'properties' | 'tasks' | 'historyEntries' | 'templates' | 'contacts'
>;
type RecordMaps = {
  [List in keyof RecordLists]: Map<string, RecordLists[List][number]>;
};

/** Collects records, each with the records that it refers to, and never exceeds CONTEXT_BUDGET. */
export class ContextBuilder {
  private size = 0;
  private readonly records: RecordMaps = {
    properties: new Map(),
    tasks: new Map(),
    historyEntries: new Map(),
    templates: new Map(),
    contacts: new Map(),
  };

  constructor(
    private readonly store: RecordStore,
    private readonly hasOpenTask: (property: Property) => boolean,
  ) {}

  /** Adds items in order until they have used budgetShare (0 to 1) of the budget, or one does not fit. */
  addSection<Item>(
    budgetShare: number,
    items: readonly Item[],
    addItem: (item: Item) => boolean,
  ): void {
    const sizeLimit = this.size + budgetShare * CONTEXT_BUDGET;
    for (const item of items) {
      if (this.size >= sizeLimit || !addItem(item)) {
        return;
      }
    }
  }

  // Each of the following returns whether the record is in the context afterwards.

  readonly addPropertySummary = (property: Property): boolean =>
    this.records.properties.has(property.id) ||
    this.setRecord('properties', property.id, {
      ...summarizeProperty(property),
      hasOpenTask: this.hasOpenTask(property),
    });

  addPropertyDetail(
    property: Property,
    maxNotesLength: number,
    focus?: ContextProperty['focus'],
  ): boolean {
    if (this.records.properties.get(property.id)?.notes !== undefined) {
      return true;
    }
    return (
      property.contactIds.every(contactId => this.addContact(contactId)) &&
      this.setRecord('properties', property.id, {
        ...describeProperty(property),
        notes: truncateText(property.notes, maxNotesLength),
        hasOpenTask: this.hasOpenTask(property),
        focus,
      })
    );
  }

  readonly addTask = ({ id, propertyId, kind, dueAt, note, done }: Task) =>
    this.addParent(propertyId) &&
    this.setRecord('tasks', id, {
      id,
      propertyId,
      kind,
      dueAt,
      note: truncateText(note, MAX_TASK_NOTE_LENGTH),
      done: done || undefined,
    });

  addHistoryEntry(entry: HistoryEntry, maxTextLength: number): boolean {
    const { id, propertyId, contactId, direction, channel, at, text } = entry;
    return (
      this.records.historyEntries.has(id) ||
      (this.addParent(propertyId) &&
        this.addContact(contactId) &&
        this.setRecord('historyEntries', id, {
          id,
          propertyId,
          contactId,
          direction,
          channel,
          at,
          text: truncateText(text, maxTextLength),
        }))
    );
  }

  readonly addTemplate = ({ id, name, channel, body }: Template) =>
    this.setRecord('templates', id, {
      name,
      channel,
      body: truncateText(body, MAX_TEMPLATE_LENGTH),
    });

  listRecords(): RecordLists {
    return {
      properties: Array.from(this.records.properties.values()),
      tasks: Array.from(this.records.tasks.values()),
      historyEntries: Array.from(this.records.historyEntries.values()),
      templates: Array.from(this.records.templates.values()),
      contacts: Array.from(this.records.contacts.values()),
    };
  }

  private addParent(propertyId: string): boolean {
    const property = this.store.getRecord('property', propertyId);
    return property !== undefined && this.addPropertySummary(property);
  }

  private addContact(contactId: string | null): boolean {
    const contact = contactId && this.store.getRecord('contact', contactId);
    if (!contact) {
      return true;
    }
    const { id, name, type } = contact;
    return this.setRecord('contacts', id, { id, name, type });
  }

  private setRecord<List extends keyof RecordLists>(
    list: List,
    id: string,
    record: RecordLists[List][number],
  ): boolean {
    const replacedRecord = this.records[list].get(id);
    const size =
      this.size +
      JSON.stringify(record).length -
      (replacedRecord ? JSON.stringify(replacedRecord).length : 0);
    if (size > CONTEXT_BUDGET) {
      return false;
    }
    this.records[list].set(id, record);
    this.size = size;
    return true;
  }
}
