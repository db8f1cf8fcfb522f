import { buildHistoryEntry, buildTask } from '../../../../test/factories';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';
import {
  findDueFollowUp,
  suggestStatus,
  suggestStatusFromRecords,
} from '../domain/nextStepRules';

const now = new Date(TEST_NOW);

it.each([
  ['new', ['contacted'], 'contacted'],
  ['new', ['viewing', 'contacted'], 'viewing'],
  ['contacted', ['contacted'], undefined],
  ['negotiating', ['viewing'], undefined],
  ['won', ['viewing'], undefined],
  ['rejected', ['contacted'], undefined],
] as const)(
  'suggests for status %s and stages %j: %s',
  (status, stages, expected) => {
    expect(suggestStatus(status, stages)).toBe(expected);
  },
);

it('does not take a notes conflict for a first contact', () => {
  const conflict = buildHistoryEntry({
    direction: 'in',
    channel: 'other',
    createdBy: 'auto',
  });

  expect(suggestStatusFromRecords('new', [], [conflict])).toBeUndefined();
});

describe('findDueFollowUp', () => {
  const viewing = buildTask({
    kind: 'viewing',
    dueAt: '2027-01-07T10:00:00+01:00',
  });
  const tonight = buildTask({ dueAt: '2027-01-08T23:30:00+01:00' });
  const tomorrow = buildTask({ dueAt: '2027-01-09T00:30:00+01:00' });

  it('takes the earliest follow-up that is due by today', () => {
    expect(findDueFollowUp([viewing, tonight, tomorrow], now)).toBe(tonight);
  });

  it('leaves a later follow-up open', () => {
    expect(findDueFollowUp([tomorrow], now)).toBeUndefined();
  });

  it('takes the follow-up that the call was made for', () => {
    expect(findDueFollowUp([tonight, tomorrow], now, tomorrow.id)).toBe(
      tomorrow,
    );
  });

  it('settles nothing after a call about a viewing', () => {
    expect(
      findDueFollowUp([viewing, tonight], now, viewing.id),
    ).toBeUndefined();
  });
});
