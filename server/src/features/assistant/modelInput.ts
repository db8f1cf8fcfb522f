import {
  isPropertyStalled,
  type AssistantRequest,
  type ContextProperty,
} from '@giebel/core';
import moment from 'moment-timezone';
import type { IdAliases } from './IdAliases';

const CALENDAR_DAY_COUNT = 15;
const DATE_FORMAT = 'ddd YYYY-MM-DD';
const TIME_FORMAT = `${DATE_FORMAT} HH:mm`;

function describeStatusAge(
  { status, statusChangedAt }: ContextProperty,
  now: Date,
): { daysInStatus?: number; isStalled?: boolean } {
  if (!status || !statusChangedAt) {
    return {};
  }
  return {
    daysInStatus: moment.utc(now).diff(statusChangedAt, 'days'),
    isStalled: isPropertyStalled({ status, statusChangedAt }, now),
  };
}

/** Returns what the model reads: short ids, local times, and every date comparison already made. */
export function buildModelInput(
  { question, context, language, turns, draftToRevise }: AssistantRequest,
  aliases: IdAliases,
) {
  const toLocalTime = (timestamp: string) =>
    moment.tz(timestamp, context.timeZone).locale('en');
  const now = toLocalTime(context.now);

  const properties = context.properties.map(property => {
    const { id, title, contactIds, statusChangedAt, createdAt, ...fields } =
      property;
    return {
      id: aliases.getAlias('property', id),
      title,
      ...fields,
      ...describeStatusAge(property, now.toDate()),
      createdAt: createdAt && toLocalTime(createdAt).format(DATE_FORMAT),
      contactIds: contactIds?.map(contactId =>
        aliases.getAlias('contact', contactId),
      ),
    };
  });

  const tasks = context.tasks.map(({ id, propertyId, dueAt, ...fields }) => ({
    id: aliases.getAlias('task', id),
    propertyId: aliases.getAlias('property', propertyId),
    ...fields,
    dueAt: toLocalTime(dueAt).format(TIME_FORMAT),
    isDueToday: !fields.done && now.isSame(dueAt, 'day'),
    isOverdue: !fields.done && now.isAfter(dueAt),
  }));

  const historyEntries = context.historyEntries.map(
    ({ id, propertyId, contactId, at, ...fields }) => ({
      id: aliases.getAlias('historyEntry', id),
      propertyId: aliases.getAlias('property', propertyId),
      contactId: contactId ? aliases.getAlias('contact', contactId) : undefined,
      at: toLocalTime(at).format(TIME_FORMAT),
      daysAgo: now.diff(toLocalTime(at).startOf('day'), 'days'),
      ...fields,
    }),
  );

  return {
    data: {
      now: now.format(TIME_FORMAT),
      calendar: Array.from({ length: CALENDAR_DAY_COUNT }, (_, dayOffset) =>
        now.clone().add(dayOffset, 'days').format(DATE_FORMAT),
      ),
      userName: context.userName,
      totals: context.totals,
      properties,
      tasks,
      historyEntries,
      contacts: context.contacts.map(contact => ({
        ...contact,
        id: aliases.getAlias('contact', contact.id),
      })),
      templates: context.templates,
    },
    conversation: turns,
    draftToRevise,
    language,
    question,
  };
}

export type ModelInput = ReturnType<typeof buildModelInput>;
