import { assistantRequestSchema } from '@giebel/core';
import { createUseCaseContext } from '../../../../test/app/createUseCaseContext';
import {
  buildContact,
  buildHistoryEntry,
  buildProperty,
  buildTask,
} from '../../../../test/factories';
import { applyAction } from '../application/applyAction';
import { askAssistant } from '../application/askAssistant';
import { buildAssistantRequest } from '../application/buildAssistantRequest';
import { buildAnswer } from './buildAnswer';

const property = buildProperty();
const propertyId = property.id;
const task = buildTask({ propertyId });

describe('buildAssistantRequest', () => {
  async function buildRequest(
    records,
    text = 'The balcony flat?',
    messages = [],
  ) {
    return buildAssistantRequest(
      await createUseCaseContext(records),
      { text, language: 'en' },
      messages,
    );
  }

  it('sends no contact data from any field', async () => {
    const text = 'Brandt: 392 00 12, brandt@example.org';
    const contact = buildContact({
      phone: '0171 3920012',
      email: 'brandt@example.org',
    });
    const records = {
      contact: [contact],
      property: [{ ...property, notes: text, contactIds: [contact.id] }],
      task: [{ ...task, note: text }],
      historyEntry: [buildHistoryEntry({ propertyId, text })],
    };

    const request = await buildRequest(records, text, [
      buildAnswer({ draft: text }),
    ]);

    expect(JSON.stringify(request)).not.toMatch(/392 ?00 ?12|example\.org/);
  });

  it('sends only fields of the allowlist', async () => {
    const contact = buildContact({ company: 'Brandt Immobilien' });

    const request = await buildRequest({
      contact: [contact],
      property: [{ ...property, contactIds: [contact.id] }],
      task: [task],
      historyEntry: [buildHistoryEntry({ propertyId })],
    });

    expect(assistantRequestSchema.parse(request)).toEqual(request);
  });

  it('carries the deal figures', async () => {
    const inputs = {
      price: 240_000,
      areaSqm: 68,
      monthlyRent: 950,
      monthlyCosts: 90,
      federalState: 'SN',
      targetYieldPercent: 5.5,
      offerPrice: 228_000,
    };

    const { context } = await buildRequest({
      property: [buildProperty(inputs)],
    });

    expect(context.properties[0]).toMatchObject({
      figures: {
        pricePerSqm: 3529,
        grossYieldPercent: 4.75,
        netYieldPercent: 3.87,
        purchaseFactor: 21.05,
        closingCosts: 26_568,
      },
      offerFigures: { grossYieldPercent: 5 },
      maxPriceForTargetYield: 207_272,
    });
  });

  it('counts a task from earlier today as due today and as overdue', async () => {
    const { context } = await buildRequest({
      property: [property],
      task: [buildTask({ propertyId, dueAt: '2027-01-08T00:30:00+01:00' })],
    });

    expect(context.totals).toMatchObject({ dueTodayCount: 1, overdueCount: 1 });
  });

  it('keeps room for the tasks of today beside properties with long notes', async () => {
    const propertiesWithNotes = Array.from({ length: 12 }, (_, index) =>
      buildProperty({
        title: index < 6 ? 'Loft' : 'Villa',
        notes: 'Long text. '.repeat(450),
      }),
    );
    const sources = propertiesWithNotes
      .slice(6)
      .map(({ id }) => ({ type: 'property', id }));
    const dueTask = buildTask({
      propertyId,
      dueAt: '2027-01-08T16:00:00+01:00',
    });

    const { context } = await buildRequest(
      { property: [...propertiesWithNotes, property], task: [dueTask] },
      'Apart from the lofts, what is due today?',
      [buildAnswer({ sources })],
    );

    expect(context.tasks).toMatchObject([{ id: dueTask.id }]);
  });

  it('includes an old entry of a long history when the question asks about it', async () => {
    const oldEntry = buildHistoryEntry({
      propertyId,
      text: 'The roof leaks.',
      at: '2025-01-01T09:00:00Z',
    });
    const newerEntries = Array.from({ length: 200 }, () =>
      buildHistoryEntry({ propertyId, text: 'Nothing new. '.repeat(100) }),
    );

    const { context } = await buildRequest(
      { property: [property], historyEntry: [oldEntry, ...newerEntries] },
      'What about the roof of the balcony flat?',
    );

    expect(context.historyEntries.map(({ text }) => text)).toContain(
      'The roof leaks.',
    );
  });
});

it('askAssistant sends nothing before consent', async () => {
  const context = {
    ...(await createUseCaseContext()),
    api: { sendRequest: jest.fn() },
  };

  await expect(
    askAssistant(context, { text: 'Hi', language: 'en' }, []),
  ).rejects.toThrow('aiConsentAt');
  expect(context.api.sendRequest).not.toHaveBeenCalled();
});

describe('applyAction', () => {
  const dueAt = '2027-01-12T08:00:00.000Z';
  const CREATE = {
    op: 'createProperty',
    args: { title: 'Loft', price: 240_000 },
  };
  const SET_STATUS = {
    op: 'setStatus',
    args: { propertyId, status: 'viewing' },
  };
  const ADD_NOTE = { op: 'addNote', args: { propertyId, note: 'Dry cellar' } };
  const MOVE = { op: 'moveFollowup', args: { taskId: task.id, dueAt } };

  it.each([
    [CREATE, 'property', { title: 'Loft', price: 240_000, status: 'new' }],
    [SET_STATUS, 'property', { status: 'viewing' }],
    [ADD_NOTE, 'property', { notes: 'Dry cellar' }],
    [MOVE, 'task', { dueAt }],
  ])('applies %j', async (action, entity, expected) => {
    const context = await createUseCaseContext(
      { property: [property], task: [task] },
      { aiWriteAllowed: true },
    );

    await applyAction(context, action);

    expect(context.store.listRecords(entity).at(-1)).toMatchObject(expected);
  });

  it('remembers the value that it replaced', async () => {
    const context = await createUseCaseContext(
      { property: [property] },
      { aiWriteAllowed: true },
    );

    expect(await applyAction(context, SET_STATUS)).toMatchObject({
      state: 'confirmed',
      target: { status: 'new' },
    });
  });

  it.each([
    [
      'notAllowed',
      SET_STATUS,
      { property: [property] },
      { aiWriteAllowed: false },
    ],
    [
      'propertyLimit',
      CREATE,
      { property: Array.from({ length: 15 }, () => buildProperty()) },
      { plan: 'free' },
    ],
    ['targetMissing', ADD_NOTE, {}, {}],
    [
      'taskDone',
      MOVE,
      { property: [property], task: [{ ...task, done: true }] },
      {},
    ],
    [
      'archived',
      SET_STATUS,
      { property: [{ ...property, status: 'won' }] },
      {},
    ],
    [
      'notesTooLong',
      ADD_NOTE,
      { property: [{ ...property, notes: 'x'.repeat(4995) }] },
      {},
    ],
  ])(
    'fails with %s and writes nothing',
    async (failure, action, records, account) => {
      const context = await createUseCaseContext(records, {
        aiWriteAllowed: true,
        ...account,
      });

      expect(await applyAction(context, action)).toMatchObject({
        state: 'failed',
        failure,
      });
      expect(context.store.getOutboxSummary().pendingCount).toBe(0);
    },
  );
});
