import {
  buildContact,
  buildCreateMutation,
  buildCreateMutations,
  buildHistoryEntry,
  buildProperty,
  buildTask,
  buildTemplate,
} from '../../../../../test/factories';
import { registerTestUser } from '../../../../../test/server/registerTestUser';
import { setUpTestServer } from '../../../../../test/server/setUpTestServer';

const testServer = setUpTestServer();
const INITIAL_SETTINGS_REVISION = 1;

describe('GET /changes', () => {
  it('returns every entity as it was pushed', async () => {
    const user = await registerTestUser(testServer);
    const template = buildTemplate();
    const contact = buildContact({ name: 'Jürgen "JJ" O\'Neill \\ 🏠' });
    const property = buildProperty({
      zip: '04229',
      rooms: 2.5,
      areaSqm: 61.55,
      contactIds: [contact.id],
    });
    const task = buildTask({ propertyId: property.id });
    const historyEntry = buildHistoryEntry({ propertyId: property.id });
    await user.pushMutations(
      buildCreateMutations({
        template: [template],
        contact: [contact],
        property: [property],
        task: [task],
        historyEntry: [historyEntry],
      }),
    );

    const { changes } = await user.pullPage(INITIAL_SETTINGS_REVISION);

    expect(changes.map(change => change.record)).toEqual([
      template,
      contact,
      { ...property, archived: false },
      task,
      historyEntry,
    ]);
  });

  it('skips no change while pushes run concurrently', async () => {
    const user = await registerTestUser(testServer);
    const contacts = Array.from({ length: 30 }, () => buildContact());
    const pushes = contacts.map(contact =>
      user.pushMutations([buildCreateMutation('contact', contact)]),
    );

    const pulledIds = [];
    let cursor = INITIAL_SETTINGS_REVISION;
    for (const push of pushes) {
      await push;
      const page = await user.pullPage(cursor, 3);
      pulledIds.push(...page.changes.map(change => change.recordId));
      cursor = page.cursor;
    }

    expect(pulledIds.sort()).toEqual(
      contacts.map(contact => contact.id).sort(),
    );
  });

  it('ends a page after 1 MiB', async () => {
    const user = await registerTestUser(testServer);
    const templates = Array.from({ length: 150 }, () =>
      buildTemplate({ body: 'x'.repeat(10_000) }),
    );
    await user.pushMutations(buildCreateMutations({ template: templates }));

    const page = await user.pullPage();

    expect(page.hasMore).toBe(true);
    expect(JSON.stringify(page).length).toBeLessThan(1_100_000);
  });
});
