import {
  PROPERTY_STATUSES,
  type EntityName,
  type RecordWrite,
} from '@giebel/core';
import type { RecordStore } from '../../../src/shared/infrastructure';
import {
  buildContact,
  buildCreateMutation,
  buildDeleteMutation,
  buildHistoryEntry,
  buildProperty,
  buildTask,
  buildUpdateMutation,
} from '../../factories';
import type { SeededRandom } from '../../factories/seededRandom';

/** Most edits go to this many records, so that devices conflict often. */
const CONTENDED_RECORD_COUNT = 3;

/** Returns a random edit of the records in store, or undefined when the chosen kind has no target. */
export function generateWrite(
  store: RecordStore,
  random: SeededRandom,
): RecordWrite | undefined {
  function pickRecord<Entity extends EntityName>(entity: Entity) {
    const records = store.listRecords(entity);
    const candidates = random.pickElement([
      records.slice(0, CONTENDED_RECORD_COUNT),
      records.slice(-CONTENDED_RECORD_COUNT),
    ]);
    return candidates.at(random.nextInteger(candidates.length));
  }

  const text = `[${random.nextInteger(2 ** 31)}]`;
  const property = pickRecord('property');
  const contact = pickRecord('contact');
  const task = pickRecord('task');
  const propertyCreate = buildCreateMutation(
    'property',
    buildProperty({ title: text }),
  );
  if (!property) {
    return propertyCreate;
  }
  const { id: propertyId, notes } = property;

  return random.pickElement([
    propertyCreate,
    propertyCreate,
    buildCreateMutation('contact', buildContact({ name: text })),
    buildCreateMutation('task', buildTask({ propertyId, note: text })),
    buildCreateMutation(
      'historyEntry',
      buildHistoryEntry({ propertyId, contactId: contact?.id ?? null, text }),
    ),
    buildUpdateMutation('settings', store.userId, { displayName: text }),
    buildUpdateMutation('property', propertyId, { title: text }),
    buildUpdateMutation('property', propertyId, { city: text }),
    buildUpdateMutation('property', propertyId, {
      status: random.pickElement(PROPERTY_STATUSES),
    }),
    buildUpdateMutation(
      'property',
      propertyId,
      { notes: notes + text },
      { previousNotes: notes },
    ),
    buildDeleteMutation('property', propertyId),
    contact &&
      buildUpdateMutation('property', propertyId, { contactIds: [contact.id] }),
    contact && buildUpdateMutation('contact', contact.id, { name: text }),
    contact && buildDeleteMutation('contact', contact.id),
    task && buildUpdateMutation('task', task.id, { note: text }),
    task && buildDeleteMutation('task', task.id),
  ]);
}
