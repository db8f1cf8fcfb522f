import { truncateText } from '../domain/context/truncateText';
import { getRemainingRequestCount } from '../domain/quota';

it('truncateText never cuts through a phone number', () => {
  expect(truncateText('Please call on 0171 392 0012 today', 22)).toBe(
    'Please call …',
  );
});

it.each([
  ['2027-01-31T22:59:00Z', 0],
  ['2027-01-31T23:00:00Z', 5],
])('at %s, an exceeded January quota leaves %i requests', (now, expected) => {
  const quota = {
    requestCount: 40,
    requestLimit: 5,
    resetsAt: '2027-01-31T23:00:00.000Z',
  };

  expect(getRemainingRequestCount(quota, new Date(now))).toBe(expected);
});
