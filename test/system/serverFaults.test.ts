import { systemClock } from '@giebel/core';
import Fastify from 'fastify';
import {
  buildCreateMutations,
  buildProperty,
  buildTask,
  buildUpdateMutation,
} from '../factories';
import { registerTestUser } from '../server/registerTestUser';
import { setUpTestServer } from '../server/setUpTestServer';
import {
  buildReleaseServer,
  startReleaseServer,
} from '../server/startReleaseServer';

const POLL_OPTIONS = { timeout: 30_000 };

// It shares the database with the release processes, to set up users and read results.
const testServer = setUpTestServer(() => ({ clock: systemClock }));
const startInstance = (environment = {}) =>
  startReleaseServer({ DATABASE_URL: testServer.databaseUrl, ...environment });

beforeAll(buildReleaseServer);

describe('a push that has written its records but not committed', () => {
  const WAITING_CONNECTIONS = `from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const property = buildProperty();
  const mutations = buildCreateMutations({
    property: [property],
    task: [buildTask({ propertyId: property.id })],
  });
  let user, instance, lockHolder, pendingPush;

  const runQuery = text => testServer.database.$client.query(text);
  const sendPush = () =>
    instance.sendRequest('POST', '/sync', user.accessToken, { mutations });
  const releaseLock = () => lockHolder.query('commit');
  const pullEntities = async () =>
    (await user.pullPage()).changes.map(change => change.entity);

  beforeEach(async () => {
    user = await registerTestUser(testServer);
    instance = await startInstance();
    lockHolder = await testServer.database.$client.connect();
    // The last statement of a push inserts into this table.
    await lockHolder.query('begin; lock table applied_mutations in share mode');
    pendingPush = sendPush().catch(error => error);
    await expect
      .poll(
        async () => (await runQuery(`select ${WAITING_CONNECTIONS}`)).rowCount,
        POLL_OPTIONS,
      )
      .toBe(1);
  });

  afterEach(async () => {
    lockHolder.release(true);
    await instance.stopProcess();
  });

  it('applies once on retry after the server is killed', async () => {
    await instance.stopProcess('SIGKILL');
    await releaseLock();
    expect(await pullEntities()).toEqual(['settings']);

    await user.pushMutations(mutations);

    expect(await pullEntities()).toEqual(['settings', 'property', 'task']);
  });

  it('applies once on retry, on the same instance, after its database connection is ended', async () => {
    await runQuery(`select pg_terminate_backend(pid) ${WAITING_CONNECTIONS}`);
    expect((await pendingPush).status).toBe(500);
    await releaseLock();

    await sendPush();

    expect(await pullEntities()).toEqual(['settings', 'property', 'task']);
  });

  it('is answered before the server exits on SIGTERM', async () => {
    const exitCode = instance.stopProcess('SIGTERM');
    await vi.waitFor(
      () => expect(instance.sendRequest('GET', '/health')).rejects.toThrow(),
      POLL_OPTIONS,
    );

    await releaseLock();

    expect((await pendingPush).status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('two instances on one database', () => {
  const modelProvider = Fastify().post('/chat/completions', () => ({
    choices: [
      {
        finish_reason: 'stop',
        message: { role: 'assistant', content: 'Nothing is due.' },
      },
    ],
  }));
  let instances;

  beforeAll(async () => {
    const environment = {
      ASSISTANT_BASE_URL: await modelProvider.listen({
        host: '127.0.0.1',
        port: 0,
      }),
      ASSISTANT_SELF_HOSTED: 'true',
      ASSISTANT_API_KEY: 'key',
      ASSISTANT_MODEL: 'model',
    };
    instances = await Promise.all([
      startInstance(environment),
      startInstance(environment),
    ]);
  });

  afterAll(async () => {
    await Promise.all(instances.map(instance => instance.stopProcess()));
    await modelProvider.close();
  });

  /** Sends 20 simultaneous requests, alternating between the instances, and returns their statuses. */
  function postConcurrently({ accessToken }, path, createBody) {
    return Promise.all(
      Array.from(
        { length: 20 },
        async (_, index) =>
          (
            await instances[index % 2].sendRequest(
              'POST',
              path,
              accessToken,
              createBody(),
            )
          ).status,
      ),
    );
  }

  it('apply a mutation once', async () => {
    const user = await registerTestUser(testServer);
    const property = buildProperty();
    const mutations = [
      ...buildCreateMutations({ property: [property] }),
      buildUpdateMutation('property', property.id, { status: 'viewing' }),
    ];

    await postConcurrently(user, '/sync', () => ({ mutations }));

    expect((await user.pullRecord(property.id)).statusHistory).toMatchObject([
      { status: 'new' },
      { status: 'viewing' },
    ]);
  });

  it('store 15 properties for a free user', async () => {
    const user = await registerTestUser(testServer, 'free');

    await postConcurrently(user, '/sync', () => ({
      mutations: buildCreateMutations({ property: [buildProperty()] }),
    }));

    expect(
      (await user.pullPage()).changes.filter(
        ({ entity }) => entity === 'property',
      ),
    ).toHaveLength(15);
  });

  it('answer 5 assistant requests of a free user', async () => {
    const user = await registerTestUser(testServer, 'free');
    await user.sendRequest('PATCH', '/account', { hasAiConsent: true });

    const statuses = await postConcurrently(user, '/assistant', () => ({
      question: 'What is due?',
      context: {
        now: new Date(),
        timeZone: 'Europe/Berlin',
        properties: [],
        tasks: [],
        historyEntries: [],
        templates: [],
        contacts: [],
      },
    }));

    expect(statuses.filter(status => status === 200)).toHaveLength(5);
  });

  it('check 10 passwords for one address', async () => {
    const user = await registerTestUser(testServer);

    const statuses = await postConcurrently(user, '/auth/login', () => ({
      email: user.email,
      password: 'incorrect-password',
    }));

    expect(statuses.filter(status => status === 401)).toHaveLength(10);
  });
});
