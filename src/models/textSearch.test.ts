import { matchesSearch, normalizeForSearch } from './textSearch';

describe('normalizeForSearch', () => {
  it('removes case, accents and extra white space', () => {
    expect(normalizeForSearch('  Pompe  à EAU ')).toBe('pompe a eau');
  });
});

describe('matchesSearch', () => {
  it('matches a part of the text typed without its accent', () => {
    expect(matchesSearch('Bomba de refrigeración', 'RACION')).toBe(true);
  });

  it('matches an empty query', () => {
    expect(matchesSearch('Mixer 3', ' ')).toBe(true);
  });

  it('rejects a query that the text does not contain', () => {
    expect(matchesSearch('Mixer 3', 'pump')).toBe(false);
  });
});
