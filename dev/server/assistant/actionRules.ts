import { PROPERTY_STATUSES, type PropertyStatus } from '@giebel/core';
import type { ToolCall } from '../../../server/src/features/assistant';
import type { RuleContext } from './ruleContext';

const NOTE_PATTERN = /\b(?:note|notiz|notiere)\b[^:]*:\s*(.+)/is;
const CREATE_PATTERN =
  /^(?:create|add|new|lege?|erstelle?|neues)\b[^:]*\b(?:property|objekt)\b(?: an\b)?:?\s*(.+)/i;
const PRICE_PATTERN = /,? (?:for |für )?€?(\d{1,3}(?:[.,]\d{3})+|\d{6,}).*/;
const SET_STATUS_PATTERN =
  /\b(?:set|mark|move|setze?|markiere)\b.*\b(?:to|as|auf|als) (.+)/i;
const MOVE_PATTERN = /\b(move|postpone|verschiebe?n?)\b/i;

const STATUS_PATTERNS: Record<PropertyStatus, RegExp> = {
  new: /^(new|neu)/i,
  contacted: /^(contacted|kontaktiert)/i,
  viewing: /^(viewing|besichtigung)/i,
  negotiating: /^(negotiat|verhand)/i,
  won: /^(won|gewonnen|gekauft)/i,
  rejected: /^(rejected|abgelehnt|abgesagt)/i,
};

const WEEKDAY_PATTERNS: Record<string, RegExp> = {
  Mon: /monday|montag/i,
  Tue: /tuesday|dienstag/i,
  Wed: /wednesday|mittwoch/i,
  Thu: /thursday|donnerstag/i,
  Fri: /friday|freitag/i,
  Sat: /saturday|samstag/i,
  Sun: /sunday|sonntag/i,
};

function proposeNote({ question, focusedProperty }: RuleContext) {
  const note = NOTE_PATTERN.exec(question)?.[1];
  return note && focusedProperty
    ? { name: 'addNote', arguments: { propertyId: focusedProperty.id, note } }
    : undefined;
}

function proposeProperty({ question }: RuleContext) {
  const description = CREATE_PATTERN.exec(question)?.[1];
  if (!description) {
    return undefined;
  }
  const priceText = PRICE_PATTERN.exec(description)?.[1];
  return {
    name: 'createProperty',
    arguments: {
      title: description.replace(PRICE_PATTERN, ''),
      price: priceText ? Number(priceText.replace(/\D/g, '')) : null,
    },
  };
}

function proposeStatus({ question, focusedProperty }: RuleContext) {
  const statusText = SET_STATUS_PATTERN.exec(question)?.[1] ?? '';
  const status = PROPERTY_STATUSES.find(candidate =>
    STATUS_PATTERNS[candidate].test(statusText),
  );
  return status && focusedProperty
    ? {
        name: 'setStatus',
        arguments: { propertyId: focusedProperty.id, status },
      }
    : undefined;
}

/** Moves to the named weekday, by a week, or else to tomorrow. */
function proposeMove({ question, data, focusedProperty }: RuleContext) {
  const task = data.tasks.find(
    ({ propertyId, kind, done }) =>
      propertyId === focusedProperty?.id && kind === 'followup' && !done,
  );
  if (!task || !MOVE_PATTERN.test(question)) {
    return undefined;
  }
  const day =
    data.calendar
      .slice(1)
      .find(date => WEEKDAY_PATTERNS[date.slice(0, 3)]?.test(question)) ??
    data.calendar[/week|woche/i.test(question) ? 7 : 1];
  return {
    name: 'moveFollowup',
    arguments: {
      taskId: task.id,
      dueAt: `${day?.slice(4)}T${task.dueAt.slice(-5)}`,
    },
  };
}

export function proposeAction(context: RuleContext): ToolCall | undefined {
  return (
    proposeNote(context) ??
    proposeProperty(context) ??
    proposeStatus(context) ??
    proposeMove(context)
  );
}
