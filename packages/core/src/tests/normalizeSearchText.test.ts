import {
  createTermMatcher,
  normalizeSearchText,
  splitSearchTerms,
} from '../text/normalizeSearchText';

describe('normalizeSearchText', () => {
  it.each([
    'Möwenstraße',
    'Moewenstrasse',
    'mowenstrasse',
    'MÖWENSTRAẞE',
    'Mo\u0308wenstraße',
  ])('maps %s to mowenstrasse', text => {
    expect(normalizeSearchText(text)).toBe('mowenstrasse');
  });

  it('removes diacritics of other languages', () => {
    expect(normalizeSearchText('Exposé Şahin Dvořák')).toBe(
      'expose sahin dvorak',
    );
  });
});

describe('splitSearchTerms', () => {
  it('ignores surrounding and repeated whitespace', () => {
    expect(splitSearchTerms(' Dach \t 2019\u00a0')).toEqual(['dach', '2019']);
  });
});

describe('createTermMatcher', () => {
  it('finds a compound part whose "e" follows a vowel', () => {
    expect(createTermMatcher('etage')(normalizeSearchText('Altbauetage'))).toBe(
      true,
    );
  });

  it('does not drop the leading "e" after a consonant', () => {
    expect(createTermMatcher('etage')(normalizeSearchText('Montage'))).toBe(
      false,
    );
  });
});
