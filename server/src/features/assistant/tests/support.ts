import {
  buildContact,
  buildHistoryEntry,
  buildProperty,
  buildTask,
} from '../../../../../test/factories';
import { TEST_NOW } from '../../../../../test/fakes/fakeClock';

export const contact = buildContact();
export const property = buildProperty({ title: 'Attic flat' });
export const task = buildTask({ propertyId: property.id });
export const entry = buildHistoryEntry({ propertyId: property.id });

/** Returns a minimal body with whole records. The model sees them as p1, t2, h3 and c4. */
export function buildBody(question = 'What is new?', context = {}) {
  return {
    question,
    context: {
      now: TEST_NOW,
      timeZone: 'Europe/Berlin',
      properties: [property],
      tasks: [task],
      historyEntries: [entry],
      templates: [],
      contacts: [contact],
      ...context,
    },
  };
}
