import { formatAddress, type ProposedAction } from '@giebel/core';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../../shared/i18n';
import type { NewProperty } from '../../properties';
import type { ActionTarget } from './chatMessage';

const NO_BREAK_SPACE = '\u00a0';

interface TextContext {
  t: TFunction;
  formatters: Formatters;
  now: Date;
}

function joinPresent(parts: (string | false | undefined)[], separator: string) {
  return parts.filter(Boolean).join(separator);
}

function describeNewProperty(
  {
    street = '',
    zip = '',
    city = '',
    country,
    price,
    rooms,
    areaSqm,
    notes,
  }: NewProperty,
  { t, formatters: { formatPrice, formatNumber, formatArea } }: TextContext,
): string {
  const address = [
    formatAddress({ street, zip, city }),
    country !== 'DE' && country,
  ];
  const figures = [
    typeof price === 'number' && formatPrice(price),
    typeof rooms === 'number' &&
      t('properties.roomCount', { count: rooms, value: formatNumber(rooms) }),
    typeof areaSqm === 'number' && formatArea(areaSqm),
  ];
  return joinPresent(
    [joinPresent(address, ', '), joinPresent(figures, ' · '), notes],
    '\n',
  );
}

/** Returns the text of an action card. It comes from the arguments and the records, never from the answer. */
export function describeAction(
  { op, args }: ProposedAction,
  target: ActionTarget | undefined,
  context: TextContext,
): { title: string; propertyTitle: string; change: string } {
  const { t, formatters, now } = context;
  const title = t(`assistant.action.titles.${op}`, {
    task: target?.taskNote?.trim() || t('tasks.kinds.followup'),
  });
  // The street tells properties with the same title apart.
  const propertyTitle = joinPresent(
    [target?.propertyTitle, target?.street],
    ' · ',
  );
  const formatDueAt = (dueAt: string) =>
    `${formatters.formatWeekdayDate(dueAt, now)}, ${formatters.formatTime(dueAt)}`.replaceAll(
      ' ',
      NO_BREAK_SPACE,
    );

  switch (op) {
    case 'createProperty':
      return {
        title,
        propertyTitle: args.title,
        change: describeNewProperty(args, context),
      };
    case 'addNote':
      return { title, propertyTitle, change: args.note };
    case 'moveFollowup': {
      const dueTimes = [
        target?.dueAt && formatDueAt(target.dueAt),
        formatDueAt(args.dueAt),
      ];
      return { title, propertyTitle, change: joinPresent(dueTimes, ' → ') };
    }
    case 'setStatus': {
      const statuses = [
        target && t(`common.statuses.${target.status}`),
        t(`common.statuses.${args.status}`),
      ];
      return { title, propertyTitle, change: joinPresent(statuses, ' → ') };
    }
  }
}

/** Rejecting a property also closes its open tasks. */
export function countClosedTasks(
  { op, args }: ProposedAction,
  target?: ActionTarget,
): number {
  return op === 'setStatus' && args.status === 'rejected' && target
    ? target.openTaskCount
    : 0;
}
