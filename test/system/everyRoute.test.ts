import { changesPageSchema } from '@giebel/core';
import { createDevBillingPorts } from '../../dev/server/billing/ports';
import { createAppleIdClient } from '../../server/src/features/identity/apple/appleIdClient';
import {
  buildCreateMutation,
  buildDeleteMutation,
  buildProperty,
} from '../factories';
import { createSeededRandom } from '../factories/seededRandom';
import { startMockAppleId } from '../server/fakes/mockAppleId';
import { registerTestUser } from '../server/registerTestUser';
import { setUpTestServer } from '../server/setUpTestServer';
import {
  buildSampleBodies,
  SAMPLE_CONTACT,
  SAMPLE_HISTORY_ENTRY,
  SAMPLE_PROPERTY,
} from './buildSampleBodies';

const SAMPLE_BODIES = buildSampleBodies({});
const ROUTES = Object.keys(SAMPLE_BODIES);
const JSON_ROUTES = ROUTES.filter(route => SAMPLE_BODIES[route]);
const PUBLIC_ROUTE_PATTERN = / \/(health|auth\/|billing\/notifications\/)/;
const MALFORMED_VALUES = [
  ...[null, undefined, true, -1, 0.1, 1e308, 5e-324, [], [[null]], {}],
  ...[
    '',
    'a\0b',
    'a\uD800b',
    '\uDC00@example.org',
    'x'.repeat(20_000),
    "'); --",
  ],
  ...[
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30T00:00:00Z',
    '+275760-09-13T00:00:00Z',
  ],
];

const appleId = await startMockAppleId();
const { appStore } = createDevBillingPorts().storeClients;
const testServer = setUpTestServer(() => ({
  storeClients: { appStore, googlePlay: appStore },
  appleIdClient: createAppleIdClient(appleId.clientConfig),
}));
const registeredRoutes = [];

beforeAll(async () => {
  testServer.server.addHook(
    'onRoute',
    ({ method, url }) => void registeredRoutes.push(`${method} ${url}`),
  );
  await testServer.server.ready();
});

afterAll(appleId.close);

function callRoute(user, route, body) {
  return user.sendRequest(...route.split(' '), body);
}

/** Returns the response bodies, joined. */
async function callEveryRoute(user) {
  let responseText = '';
  for (const [route, body] of Object.entries(buildSampleBodies(user))) {
    responseText += (await callRoute(user, route, body)).body;
  }
  return responseText;
}

/** Returns a copy of value with one nested value replaced. */
function corruptValue(value, random) {
  const key = random.pickElement(Object.keys(value));
  const shouldDescend =
    value[key] instanceof Object && random.nextInteger(10) > 0;
  return Object.assign(structuredClone(value), {
    [key]: shouldDescend
      ? corruptValue(value[key], random)
      : random.pickElement(MALFORMED_VALUES),
  });
}

it('has a sample body for every registered route', () => {
  expect(
    new Set(registeredRoutes.filter(route => !route.startsWith('HEAD'))),
  ).toEqual(new Set(ROUTES));
});

it.each(ROUTES.filter(route => !PUBLIC_ROUTE_PATTERN.test(route)))(
  'refuses %s without a token',
  async route => {
    const [method, url] = route.split(' ');

    const response = await testServer.server.inject({
      method,
      url,
      body: SAMPLE_BODIES[route],
    });

    expect(response.statusCode).toBe(401);
  },
);

describe("with another user's token and the owner's record ids", () => {
  let owner, otherUser;
  beforeEach(async () => {
    owner = await registerTestUser(testServer);
    otherUser = await registerTestUser(testServer);
    await owner.pushMutations([
      buildCreateMutation('property', {
        ...SAMPLE_PROPERTY,
        title: 'Confidential',
      }),
    ]);
  });

  it("no route returns the owner's data", async () => {
    expect(await callEveryRoute(otherUser)).not.toMatch(
      new RegExp(`Confidential|${owner.id}|${owner.email}`),
    );
  });

  it("no route changes the owner's data", async () => {
    const expectedPage = await owner.pullPage();

    await otherUser.pushMutations([
      buildDeleteMutation('property', SAMPLE_PROPERTY.id),
    ]);
    await callEveryRoute(otherUser);

    expect(await owner.pullPage()).toEqual(expectedPage);
  });
});

it('logs no token, password, contact data or message text', async () => {
  const user = await registerTestUser(testServer);
  const secrets = [
    ...[user.accessToken, user.refreshToken, user.password, user.email],
    ...[
      SAMPLE_CONTACT.name,
      SAMPLE_CONTACT.phone,
      SAMPLE_CONTACT.email,
      SAMPLE_HISTORY_ENTRY.text,
    ],
  ];

  await callEveryRoute(user);

  const log = testServer.logLines.join();
  expect(log).toContain('/assistant');
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});

describe.each(JSON_ROUTES)('%s', route => {
  it('answers no malformed body with a 5xx', async () => {
    const user = await registerTestUser(testServer);
    await callRoute(user, 'PATCH /account', { hasAiConsent: true });
    const random = createSeededRandom(1);

    for (let index = 0; index < 40; index += 1) {
      const body = corruptValue(buildSampleBodies(user)[route], random);
      expect(
        (await callRoute(user, route, body)).statusCode,
        JSON.stringify(body),
      ).toBeLessThan(500);
    }
  });

  it('refuses an oversized body before reading it', async () => {
    const user = await registerTestUser(testServer);
    await callRoute(user, 'PATCH /account', { hasAiConsent: true });

    const response = await user.sendRequest(
      ...route.split(' '),
      {},
      { 'content-length': 2 ** 25 },
    );

    expect(response.json().code).toBe('payload_too_large');
  });
});

describe('a batch of 499 malformed mutations', () => {
  let user, results;
  beforeEach(async () => {
    user = await registerTestUser(testServer);
    const random = createSeededRandom(1);
    const mutations = Array.from({ length: 499 }, () => {
      const mutation = random.pickElement(
        buildSampleBodies(user)['POST /sync'].mutations,
      );
      return random.pickElement([
        corruptValue(mutation, random),
        { ...mutation, fields: corruptValue(mutation.fields, random) },
      ]);
    });
    results = await user.pushMutations([
      ...mutations,
      buildCreateMutation('property', buildProperty()),
    ]);
  });

  it('does not block a valid mutation after them', () => {
    expect(results.at(-1).status).toBe('applied');
  });

  it('stores only records that a device accepts', async () => {
    expect(
      changesPageSchema.safeParse(await user.pullPage()).error,
    ).toBeUndefined();
  });
});
