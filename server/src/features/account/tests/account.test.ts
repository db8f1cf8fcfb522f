import { registerTestUser } from '../../../../../test/server/registerTestUser';
import { setUpTestServer } from '../../../../../test/server/setUpTestServer';
import { getQuotaPeriod } from '../quotaPeriod';

const testServer = setUpTestServer();

describe('GET /account', () => {
  it('reports an expired premium plan as free', async () => {
    const user = await registerTestUser(testServer);
    await user.setPlan('premium', new Date('2027-01-07T00:00:00Z'));

    expect((await user.sendRequest('GET', '/account')).json()).toMatchObject({
      plan: 'free',
      assistantQuota: { requestCount: 0, requestLimit: 5 },
    });
  });
});

describe('PATCH /account', () => {
  it('clears the write permission when consent is withdrawn', async () => {
    const user = await registerTestUser(testServer);
    await user.sendRequest('PATCH', '/account', {
      hasAiConsent: true,
      aiWriteAllowed: true,
    });

    const response = await user.sendRequest('PATCH', '/account', {
      hasAiConsent: false,
    });

    expect(response.json()).toMatchObject({
      aiConsentAt: null,
      aiWriteAllowed: false,
    });
  });

  it('refuses the write permission without consent', async () => {
    const user = await registerTestUser(testServer);

    expect(
      (
        await user.sendRequest('PATCH', '/account', { aiWriteAllowed: true })
      ).json().code,
    ).toBe('consent_required');
  });

  it('refuses to set the plan', async () => {
    const user = await registerTestUser(testServer, 'free');

    expect(
      (await user.sendRequest('PATCH', '/account', { plan: 'premium' }))
        .statusCode,
    ).toBe(400);
  });
});

describe('getQuotaPeriod', () => {
  it.each([
    ['2027-01-31T22:59:59Z', '2027-01', '2027-01-31T23:00:00.000Z'],
    ['2027-01-31T23:00:00Z', '2027-02', '2027-02-28T23:00:00.000Z'],
    ['2027-03-15T12:00:00Z', '2027-03', '2027-03-31T22:00:00.000Z'],
  ])('assigns %s to the Berlin month %s', (now, month, resetsAt) => {
    expect(getQuotaPeriod(new Date(now))).toEqual({ month, resetsAt });
  });
});
