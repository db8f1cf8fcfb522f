import { mapInTimeSlices } from '../domain/mapInTimeSlices';

describe('mapInTimeSlices', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
  afterEach(() => jest.useRealTimers());

  it('lets a timer run between two slow items', async () => {
    const events: string[] = [];
    setTimeout(() => events.push('timer'), 0);

    await mapInTimeSlices(['first', 'second'], item => {
      events.push(item);
      jest.advanceTimersByTime(100);
    });

    expect(events).toEqual(['first', 'timer', 'second']);
  });

  it('rejects after an abort', async () => {
    const results = mapInTimeSlices(
      [100, 100],
      durationMs => jest.advanceTimersByTime(durationMs),
      AbortSignal.abort(),
    );

    await expect(results).rejects.toThrow('signal aborted after 1 items');
  });
});
