import { parseDrafts, type InputDrafts } from '../domain/inputDrafts';

function parseWithIssueCodes(drafts: InputDrafts) {
  return parseDrafts(drafts, issue =>
    issue.code === 'custom' ? issue.params?.reason : issue.code,
  );
}

describe('parseDrafts', () => {
  it.each([
    ['monthlyRent', '1.250', 1250],
    ['monthlyRent', '950,50 €', 950.5],
    ['monthlyRent', ' ', null],
    ['offerPrice', '225,000', 225_000],
    ['targetYieldPercent', '5,5 %', 5.5],
    ['brokerPercent', '2,975', 2.975],
    ['brokerPercent', '1.785', 1.785],
    ['brokerPercent', '0', 0],
  ])('reads %s "%s" as %s', (name, text, expected) => {
    expect(parseWithIssueCodes({ [name]: text }).values).toEqual({
      [name]: expected,
    });
  });

  it.each([
    ['monthlyRent', 'about 900', 'invalidNumber'],
    ['monthlyCosts', '-90', 'too_small'],
    ['targetYieldPercent', '0', 'too_small'],
    ['brokerPercent', '357', 'too_big'],
  ])('refuses %s "%s" as %s', (name, text, expected) => {
    expect(parseWithIssueCodes({ [name]: text })).toEqual({
      values: {},
      errors: { [name]: expected },
    });
  });

  it('returns a valid draft beside an invalid one', () => {
    expect(
      parseWithIssueCodes({ monthlyRent: '950', monthlyCosts: 'x' }).values,
    ).toEqual({ monthlyRent: 950 });
  });
});
