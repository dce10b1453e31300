import { matchesSearch, normalizeForSearch } from './textSearch';

describe('normalizeForSearch', () => {
  it('removes case, accents and white space', () => {
    expect(normalizeForSearch('  Pompe  à EAU ')).toBe('pompeaeau');
  });
});

describe('matchesSearch', () => {
  it('matches a part of the text typed without its accent', () => {
    expect(matchesSearch('Bomba de refrigeración', 'RACION')).toBe(true);
  });

  it.each([
    ['P-101', 'p101'],
    ['P-101', 'p 101'],
    ['Make-up pump', 'makeup pump'],
    ["Pompe d'appoint", 'd’appoint'],
  ])('matches "%s" typed as "%s"', (text, query) => {
    expect(matchesSearch(text, query)).toBe(true);
  });

  it('matches an empty query', () => {
    expect(matchesSearch('Mixer 3', ' ')).toBe(true);
  });

  it('rejects a query that the text does not contain', () => {
    expect(matchesSearch('Mixer 3', 'pump')).toBe(false);
  });
});
