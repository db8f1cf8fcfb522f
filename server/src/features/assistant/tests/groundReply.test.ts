import { ModelError } from '../AssistantClient';
import { groundReply } from '../groundReply';
import { IdAliases } from '../IdAliases';
import { buildModelInput } from '../modelInput';
import { buildBody, contact, entry, property, task } from './support';

function groundCalls(calls: object, { text = '', isWriteAllowed = true } = {}) {
  const request = buildBody();
  const aliases = new IdAliases();
  buildModelInput(request, aliases);
  const toolCalls = Object.entries(calls).map(([name, values]) => ({
    name,
    arguments: values,
  }));
  return groundReply(
    { text, toolCalls },
    request.context,
    aliases,
    isWriteAllowed,
  );
}

describe('answers', () => {
  it('keeps each source in the context once, and drops the others', () => {
    const sourceIds = ['p1', 't2', 'h3', 'p1', 'p99', 'c4'];

    expect(
      groundCalls({ reply: { answer: 'Yes', sourceIds } }).sources,
    ).toEqual([
      { type: 'property', id: property.id },
      { type: 'task', id: task.id },
      { type: 'historyEntry', id: entry.id },
    ]);
  });

  it('turns only links to known properties into mentions', () => {
    const answer =
      '[This](https://example.org), [that](p9) or **[the [top] flat](p1)**';

    expect(groundCalls({ reply: { answer } })).toMatchObject({
      answer: 'This, that or the [top] flat',
      mentions: [{ propertyId: property.id, start: 14, end: 28 }],
    });
  });

  it('finds the property that a reply in plain text names', () => {
    expect(groundCalls({}, { text: 'See Attic flat.' })).toMatchObject({
      mentions: [{ propertyId: property.id, start: 4, end: 14 }],
      sources: [{ type: 'property', id: property.id }],
    });
  });

  it('addresses a draft only to records in the context', () => {
    const reply = {
      draft: 'Hello',
      draftContactId: 'c4',
      draftPropertyId: 'p9',
    };

    expect(groundCalls({ reply }).draftTarget).toEqual({
      contactId: contact.id,
    });
  });

  it('reads null as an omitted argument', () => {
    const reply = { answer: 'Yes', sourceIds: null, draft: null };

    expect(groundCalls({ reply })).toMatchObject({ sources: [], draft: null });
  });

  it('fails on an empty reply', () => {
    expect(() => groundCalls({}, { text: ' ' })).toThrow(ModelError);
  });
});

describe('actions', () => {
  it.each([
    ['2027-01-11T09:00', '2027-01-11T08:00:00.000Z'],
    ['2027-03-29 09:00', '2027-03-29T07:00:00.000Z'],
    ['2027-01-11T09:00:00Z', '2027-01-11T09:00:00.000Z'],
  ])('reads the due time %s as %s', (dueAt, expected) => {
    expect(
      groundCalls({ moveFollowup: { taskId: 't2', dueAt } }).proposedAction,
    ).toEqual({
      op: 'moveFollowup',
      args: { taskId: task.id, dueAt: expected },
    });
  });

  it.each([
    { createProperty: { title: '' } },
    { createProperty: { title: 'Flat', price: -1 } },
    { createProperty: { title: 'Flat', rooms: 2.3 } },
    { createProperty: { title: 'Flat', zip: '422' } },
    { setStatus: { propertyId: 'p1', status: 'deleted' } },
    { setStatus: { propertyId: 'p9', status: 'won' } },
    { addNote: { propertyId: 'p1', note: ' ' } },
    { moveFollowup: { taskId: 't2', dueAt: 'Monday' } },
    { moveFollowup: { taskId: 'p1', dueAt: '2027-01-11T09:00' } },
  ])('fails on %j', call => {
    expect(() => groundCalls(call)).toThrow(ModelError);
  });

  it('ignores a write while writes are not allowed', () => {
    const setStatus = { propertyId: 'p1', status: 'won' };

    expect(
      groundCalls({ setStatus }, { text: 'Yes', isWriteAllowed: false })
        .proposedAction,
    ).toBeNull();
  });

  it('ignores a tool that does not exist', () => {
    const deleteProperty = { propertyId: 'p1' };

    expect(
      groundCalls({ deleteProperty }, { text: 'Yes' }).proposedAction,
    ).toBeNull();
  });
});
