import type { ReplyArguments } from '../../../server/src/features/assistant';
import type { InputProperty, RuleContext } from './ruleContext';

const MAX_LIST_LENGTH = 5;

function formatList(
  { pickText }: RuleContext,
  heading: string,
  items: { id: string; text: string }[],
  totalCount = items.length,
): ReplyArguments {
  const shownItems = items.slice(0, MAX_LIST_LENGTH);
  const hiddenCount = totalCount - shownItems.length;
  const lines = [
    items.length > 0
      ? `${heading}:`
      : `${heading}: ${pickText('nothing', 'nichts')}.`,
    ...shownItems.map(({ text }) => `• ${text}`),
  ];
  if (hiddenCount > 0) {
    lines.push(
      pickText(`And ${hiddenCount} more.`, `Und ${hiddenCount} weitere.`),
    );
  }
  return {
    answer: lines.join('\n'),
    sourceIds: shownItems.map(({ id }) => id),
  };
}

function listTasks(context: RuleContext, flag: 'isDueToday' | 'isOverdue') {
  const { data, pickText, formatDay, formatLink } = context;
  const kindNames = {
    followup: pickText('Follow-up', 'Wiedervorlage'),
    viewing: pickText('Viewing', 'Besichtigung'),
  };
  return data.tasks
    .filter(task => task[flag])
    .map(({ id, propertyId, kind, note, dueAt, isDueToday }) => ({
      id,
      text: `${isDueToday ? dueAt.slice(-5) : formatDay(dueAt)}: ${note || kindNames[kind]}, ${formatLink(propertyId)}`,
    }));
}

export function answerDueToday(context: RuleContext): ReplyArguments {
  return formatList(
    context,
    context.pickText('Due today', 'Heute fällig'),
    listTasks(context, 'isDueToday'),
    context.data.totals?.dueTodayCount,
  );
}

export function answerOverdue(context: RuleContext): ReplyArguments {
  return formatList(
    context,
    context.pickText('Overdue', 'Überfällig'),
    listTasks(context, 'isOverdue'),
    context.data.totals?.overdueCount,
  );
}

export function answerStalled(context: RuleContext): ReplyArguments {
  const { data, pickText, formatLink } = context;
  return formatList(
    context,
    pickText('Unchanged for over 14 days', 'Seit über 14 Tagen unverändert'),
    data.properties
      .filter(({ isStalled }) => isStalled)
      .map(({ id, daysInStatus }) => ({
        id,
        text: `${formatLink(id)}, ${daysInStatus} ${pickText('days', 'Tage')}`,
      })),
    data.totals?.stalledCount,
  );
}

export function answerYield(context: RuleContext): ReplyArguments {
  const { data, focusedProperty, pickText, formatLink, formatNumber } = context;
  const getYield = ({ figures }: InputProperty) =>
    figures?.grossYieldPercent ?? 0;
  const properties =
    focusedProperty?.focus === 'question' ? [focusedProperty] : data.properties;
  return formatList(
    context,
    pickText('Gross yield', 'Bruttorendite'),
    properties
      .filter(getYield)
      .toSorted((left, right) => getYield(right) - getYield(left))
      .slice(0, MAX_LIST_LENGTH)
      .map(property => ({
        id: property.id,
        text: `${formatLink(property.id)}, ${formatNumber(getYield(property))} %`,
      })),
  );
}

export function answerPipeline({ data, pickText }: RuleContext) {
  if (!data.totals) {
    return undefined;
  }
  const { propertyCounts: counts, noNextStepCount } = data.totals;
  return {
    answer: pickText(
      `Your pipeline: ${counts.new} new, ${counts.contacted} contacted, ${counts.viewing} at viewing and ${counts.negotiating} in negotiation. Without a next step: ${noNextStepCount}.`,
      `Ihre Pipeline: ${counts.new} neu, ${counts.contacted} kontaktiert, ${counts.viewing} in Besichtigung und ${counts.negotiating} in Verhandlung. Ohne nächsten Schritt: ${noNextStepCount}.`,
    ),
  };
}

export function answerLastMessage(context: RuleContext) {
  const { data, focusedProperty, pickText, formatDay, formatLink } = context;
  if (!focusedProperty) {
    return undefined;
  }
  const link = formatLink(focusedProperty.id);
  const [entry] = data.historyEntries
    .filter(({ propertyId }) => propertyId === focusedProperty.id)
    .toSorted((left, right) => left.daysAgo - right.daysAgo);
  if (!entry) {
    return {
      answer: pickText(
        `Nothing is logged for ${link} yet.`,
        `Zu ${link} ist noch nichts protokolliert.`,
      ),
      sourceIds: [focusedProperty.id],
    };
  }
  return {
    answer: pickText(
      `The last entry on ${link} is from ${formatDay(entry.at)}: “${entry.text}”`,
      `Der letzte Eintrag zu ${link} ist vom ${formatDay(entry.at)}: „${entry.text}“`,
    ),
    sourceIds: [focusedProperty.id, entry.id],
  };
}
