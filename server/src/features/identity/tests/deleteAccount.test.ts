import { sql } from 'drizzle-orm';
import {
  buildContact,
  buildCreateMutations,
  buildDeleteMutation,
  buildHistoryEntry,
  buildProperty,
  buildTask,
  buildTemplate,
  buildUpdateMutation,
} from '../../../../../test/factories';
import { registerTestUser } from '../../../../../test/server/registerTestUser';
import { aiUsage } from '../../../db/schema/aiUsage';
import { subscriptions } from '../../../db/schema/subscriptions';
import {
  createRateLimiter,
  DEFAULT_RATE_LIMITS,
} from '../../../http/rateLimiter';
import { setUpIdentityServer } from './setUpIdentityServer';

const { testServer, mockAppleId, postJson, signInWithApple, requestResetCode } =
  setUpIdentityServer();

function deleteAccount({ accessToken }) {
  return testServer.server.inject({
    method: 'DELETE',
    url: '/account',
    headers: { authorization: `Bearer ${accessToken}` },
  });
}

/** Returns the rows of every table in PostgreSQL's catalog, except the counters per IP address. */
async function readAllTables() {
  const { database } = testServer;
  const catalog = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const rowsByTable = {};
  for (const { tablename } of catalog.rows) {
    const { rows } = await database.execute(
      sql`select t::text as content from ${sql.identifier(tablename)} t order by 1`,
    );
    rowsByTable[tablename] = rows.filter(row => !/PerIp:/.test(row.content));
  }
  return rowsByTable;
}

async function consumeEveryUserLimit({ id, email }) {
  const { database, rateLimits, jwtSecret } = testServer;
  const rateLimiter = createRateLimiter(database, rateLimits, jwtSecret);
  for (const limitName of Object.keys(DEFAULT_RATE_LIMITS)) {
    if (!limitName.endsWith('PerIp')) {
      const subject = limitName.endsWith('PerEmail') ? email : id;
      await rateLimiter.consumeRequest(limitName, subject);
    }
  }
}

/** Returns a password user and an Apple user who together have a row in every table. */
async function createUsersWithData() {
  const user = await registerTestUser(testServer);
  const property = buildProperty();
  const deletedContact = buildContact();
  await user.pushMutations([
    ...buildCreateMutations({
      property: [property],
      contact: [buildContact(), deletedContact],
      task: [buildTask({ propertyId: property.id })],
      historyEntry: [buildHistoryEntry({ propertyId: property.id })],
      template: [buildTemplate()],
    }),
    buildUpdateMutation('property', property.id, { price: 1 }),
    buildDeleteMutation('contact', deletedContact.id),
  ]);
  await testServer.database
    .insert(aiUsage)
    .values({ userId: user.id, month: '2027-01', count: 1 });
  await testServer.database.insert(subscriptions).values({
    userId: user.id,
    store: 'appStore',
    subscriptionId: user.id,
    isAutoRenewing: true,
    checkedAt: testServer.clock.now(),
  });
  await requestResetCode(user.email);
  await consumeEveryUserLimit(user);
  return [user, (await signInWithApple()).json()];
}

describe('createUsersWithData', () => {
  // A new table fails here until the fixture fills it, so the deletion test below covers it.
  it('fills every table that can hold user data', async () => {
    const before = await readAllTables();

    await createUsersWithData();

    const after = await readAllTables();
    expect(
      Object.keys(after).filter(
        table => after[table].length === before[table].length,
      ),
    ).toEqual(['apple_nonces']);
  });
});

describe('DELETE /account', () => {
  it("removes every row of the user from every table, and no other user's", async () => {
    await createUsersWithData();
    const rowsOfOtherUsers = await readAllTables();
    const users = await createUsersWithData();

    await Promise.all(users.map(deleteAccount));

    expect(await readAllTables()).toEqual(rowsOfOtherUsers);
  });

  it('invalidates both tokens', async () => {
    const user = await registerTestUser(testServer);

    const responses = [
      await deleteAccount(user),
      await user.sendRequest('GET', '/account'),
      await postJson('/auth/refresh', { refreshToken: user.refreshToken }),
    ];

    expect(responses.map(response => response.statusCode)).toEqual([
      204, 401, 401,
    ]);
  });

  it("revokes Apple's refresh token", async () => {
    const response = await signInWithApple({}, { authorizationCode: 'c1' });

    await deleteAccount(response.json());

    expect(mockAppleId.revokedTokens).toContain('refresh-token-for-c1');
  });

  it('deletes the account although the revocation fails', async () => {
    const rowsOfOtherUsers = await readAllTables();
    const response = await signInWithApple();
    mockAppleId.failingPaths.add('/auth/revoke');

    await deleteAccount(response.json());

    expect(await readAllTables()).toEqual(rowsOfOtherUsers);
  });

  it('keeps the counters of a password account with the same address', async () => {
    const { email } = await registerTestUser(testServer);
    await postJson('/auth/login', { email, password: 'wrong' });
    const rowsOfOtherUsers = await readAllTables();

    await deleteAccount((await signInWithApple({ email })).json());

    expect(await readAllTables()).toEqual(rowsOfOtherUsers);
  });
});
