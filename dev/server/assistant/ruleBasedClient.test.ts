import { groundReply } from '../../../server/src/features/assistant/groundReply';
import { IdAliases } from '../../../server/src/features/assistant/IdAliases';
import { buildModelInput } from '../../../server/src/features/assistant/modelInput';
import {
  buildBody,
  property,
} from '../../../server/src/features/assistant/tests/support';
import { listTools } from '../../../server/src/features/assistant/tools';
import { ruleBasedClient } from './ruleBasedClient';

async function askQuestion(question: string, draftToRevise?: string) {
  const request = buildBody(question, {
    properties: [{ ...property, focus: 'question' }],
  });
  const aliases = new IdAliases();
  const reply = await ruleBasedClient.requestReply({
    instructions: '',
    input: JSON.stringify(
      buildModelInput({ ...request, draftToRevise }, aliases),
    ),
    tools: listTools(true),
  });
  return groundReply(reply, request.context, aliases, true);
}

it.each([
  [
    'Create a property Loft in Gohlis for 240,000',
    { title: 'Loft in Gohlis', price: 240000 },
  ],
  ['Lege ein Objekt an: Loft für 240.000 €', { title: 'Loft', price: 240000 }],
  ['Set the attic flat to negotiating', { status: 'negotiating' }],
  ['Setze die Wohnung auf Verhandlung', { status: 'negotiating' }],
  ['Add a note to the attic flat: Dry cellar', { note: 'Dry cellar' }],
  ['Notiz zur Wohnung: Keller trocken', { note: 'Keller trocken' }],
  ['Move the follow-up to Tuesday', { dueAt: '2027-01-12T08:00:00.000Z' }],
  [
    'Verschiebe die Wiedervorlage auf morgen',
    { dueAt: '2027-01-09T08:00:00.000Z' },
  ],
])('proposes an action for "%s"', async (question, args) => {
  expect((await askQuestion(question)).proposedAction).toMatchObject({ args });
});

it.each([
  ['Draft a follow-up about Lindenstraße 14', /^Hello,/],
  ['Entwirf eine Nachricht zu Lindenstraße 14', /^Guten Tag,/],
])('drafts in the language of "%s"', async (question, expected) => {
  expect((await askQuestion(question)).draft).toMatch(expected);
});

it.each(['Shorter', 'Kürzer'])('shortens a draft for "%s"', async question => {
  expect((await askQuestion(question, 'Hi,\n\nOne. Two.\n\nBye')).draft).toBe(
    'Hi,\n\nOne.\n\nBye',
  );
});
