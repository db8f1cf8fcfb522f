import type { ReplyArguments } from '../../../server/src/features/assistant';
import type { RuleContext } from './ruleContext';

const PARAGRAPH_SEPARATOR = '\n\n';

export function writeDraft(context: RuleContext): ReplyArguments | undefined {
  const { data, focusedProperty: property, pickText, formatLink } = context;
  if (!property) {
    return undefined;
  }
  const contact = data.contacts.find(({ id }) =>
    property.contactIds?.includes(id),
  );
  const lastEntry = data.historyEntries.find(
    ({ propertyId }) => propertyId === property.id,
  );
  const subject = property.street || property.title;
  return {
    answer: pickText(
      `Here is a message about ${formatLink(property.id)}.`,
      `Hier ist eine Nachricht zu ${formatLink(property.id)}.`,
    ),
    sourceIds: lastEntry ? [property.id, lastEntry.id] : [property.id],
    draft: [
      `${pickText('Hello', 'Guten Tag')}${contact ? ` ${contact.name}` : ''},`,
      pickText(
        `I am still interested in ${subject}. Could you tell me where things stand? I would be glad to agree on the next step this week.`,
        `ich bin weiterhin am Objekt ${subject} interessiert. Können Sie mir den aktuellen Stand nennen? Gern stimme ich noch diese Woche den nächsten Schritt ab.`,
      ),
      `${pickText('Kind regards', 'Freundliche Grüße')}\n${data.userName ?? ''}`,
    ].join(PARAGRAPH_SEPARATOR),
    draftPropertyId: property.id,
    draftContactId: contact?.id,
  };
}

function reviseBody(body: string, { question, pickText }: RuleContext): string {
  if (/short|kürz/i.test(question)) {
    return body.replace(/(?<=[.?!]) [A-ZÄÖÜ].*/s, '');
  }
  if (/personal|persönlich/i.test(question)) {
    return `${body} ${pickText('I very much enjoyed our last conversation.', 'Unser letztes Gespräch hat mich sehr gefreut.')}`;
  }
  const addition = question.replace(
    /^(mention|say|add|erwähne|ergänze):? /i,
    '',
  );
  return `${body} ${pickText('One more thing', 'Noch ein Hinweis')}: ${addition}`;
}

export function reviseDraft(
  draft: string,
  context: RuleContext,
): ReplyArguments {
  const [greeting, body = '', ...closing] = draft.split(PARAGRAPH_SEPARATOR);
  return {
    answer: context.pickText(
      'Here is the new version.',
      'Hier ist die neue Fassung.',
    ),
    draft: [greeting, reviseBody(body, context), ...closing].join(
      PARAGRAPH_SEPARATOR,
    ),
  };
}
