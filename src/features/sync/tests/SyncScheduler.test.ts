import { SyncScheduler } from '../application/SyncScheduler';

const runCycle = jest.fn();

function startScheduler(isOnline = true) {
  const scheduler = new SyncScheduler(runCycle, () => isOnline);
  scheduler.start();
  return scheduler;
}

beforeEach(() => {
  runCycle.mockReset();
  jest.useFakeTimers({ now: 0 });
});
afterEach(() => jest.useRealTimers());

it('runs one more cycle for any number of requests during a cycle', async () => {
  const scheduler = startScheduler();

  await Promise.all([
    scheduler.requestSync(),
    scheduler.requestSync(),
    scheduler.requestSync(),
  ]);

  expect(runCycle).toHaveBeenCalledTimes(2);
});

it('runs no cycle while offline', async () => {
  await startScheduler(false).requestSync();

  expect(runCycle).not.toHaveBeenCalled();
});

it('doubles the retry delay up to a limit', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const attemptSeconds = [];
  runCycle.mockImplementation(() => {
    attemptSeconds.push(Date.now() / 1000);
    return Promise.reject(new Error('unreachable'));
  });

  startScheduler();
  await jest.advanceTimersByTimeAsync(200_000);
  random.mockRestore();

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

it('does not retry once it is stopped', async () => {
  runCycle.mockRejectedValue(new Error('unreachable'));

  startScheduler().stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runCycle).toHaveBeenCalledTimes(1);
});
