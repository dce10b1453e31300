import { resolveLanguage } from './languages';

describe('resolveLanguage', () => {
  it('ignores the region', () => {
    expect(resolveLanguage(['fr-CA'])).toBe('fr');
  });

  it('takes the first language that the app has', () => {
    expect(resolveLanguage(['de-DE', 'es-419', 'en-US'])).toBe('es');
  });

  it('does not mistake a longer code for a supported one', () => {
    expect(resolveLanguage(['frr-DE'])).toBe('en');
  });

  it('falls back to English for an empty list', () => {
    expect(resolveLanguage([])).toBe('en');
  });
});
