import {
  normalizeSearchText,
  statusChangeSchema,
  type PropertyStatus,
  type RejectionReason,
  type StatusChange,
} from '@giebel/core';
import type { CellResult } from './cellResult';

// The patterns match the output of normalizeSearchText, and the first match wins. null marks
// wording that reverses or qualifies a later keyword, which the user then assigns.
const STATUS_RULES: [RegExp, PropertyStatus | null][] = [
  [/^(noch )?(nicht|not) (yet )?(kontaktiert|angefragt|contacted)$/, 'new'],
  [
    /kein interesse|nicht (mehr )?(interessant|verfugbar)|not interested|(anderweitig|anderen?[mn]?) gekauft/,
    'rejected',
  ],
  [
    /\b(nicht|kein\w*|not|no|evtl|vielleicht|wird|soll|fast|to be|unverkauft|anderweitig reserviert)\b|n['’]t\b|\?|angebot erhalten|(besichtigung|termin) abgesagt/,
    null,
  ],
  [
    /abgesagt|absage|abgelehnt|verworfen|verloren|verkauft|vergeben|uninteressant|zu teur|zuruckgezogen|geplatzt|archiv|\b(raus|rejected|declined|lost|sold|dead)\b/,
    'rejected',
  ],
  [/gekauft|gewonnen|beurkundet|erworben|\b(won|bought|purchased)\b/, 'won'],
  [
    /verhandl|verhandeln|gebot|reserviert|notar|negotiat|\b(offer|loi)/,
    'negotiating',
  ],
  [/besichtig|viewing|viewed/, 'viewing'],
  [
    /kontaktiert|angefragt|anfrage\b|angeschrieben|angerufen|angefordert|erstkontakt|in kontakt|kontakt aufgenommen|(expose|unterlagen) erhalten|contacted|[ei]nquired|requested/,
    'contacted',
  ],
  [/^(neu|new|offen|open|lead|interessant|eingang|erfasst)\b/, 'new'],
];

const REASON_RULES: [RegExp, RejectionReason][] = [
  [/verkauft|vergeben|anderweitig|\bsold/, 'soldElsewhere'],
  [/rendite|faktor|cashflow|yield/, 'yield'],
  [/teur|preis|expensive|price/, 'price'],
  [/zustand|sanierung|mangel|schimmel|condition/, 'condition'],
  [/\b(mikro|makro)?lage\b|standort|location/, 'location'],
  [/finanzierung|financing/, 'financing'],
  [
    /keine (antwort|ruckmeldung)|nicht erreich|no (response|reply)/,
    'noResponse',
  ],
  [/^(sonstiges|other)$/, 'other'],
];

const HISTORY_SEPARATOR = ' | ';
const statusHistorySchema = statusChangeSchema.array();

function findRuleValue<Value>(rules: [RegExp, Value][], text: string) {
  const normalizedText = normalizeSearchText(text).replace(/\s+/g, ' ');
  return rules.find(([pattern]) => pattern.test(normalizedText))?.[1];
}

export function parseStatusCell(text: string): CellResult<PropertyStatus> {
  const status = findRuleValue(STATUS_RULES, text);
  return status
    ? { value: status, isPartial: /\s/.test(text) }
    : { error: 'unknownStatus' };
}

export function findRejectionReason(text: string): RejectionReason | undefined {
  return findRuleValue(REASON_RULES, text);
}

export function formatStatusHistory(history: StatusChange[]): string {
  return history
    .map(({ status, at }) => `${status} ${at}`)
    .join(HISTORY_SEPARATOR);
}

export function parseStatusHistoryCell(
  text: string,
): CellResult<StatusChange[]> {
  const { data } = statusHistorySchema.safeParse(
    text.split(HISTORY_SEPARATOR).map(change => {
      const [status, at] = change.split(' ');
      return { status, at };
    }),
  );
  return data ? { value: data } : { error: 'unknownValue' };
}
