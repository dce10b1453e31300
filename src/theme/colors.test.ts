import { darkColors, lightColors, type ColorName, type Tone } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const TONES: Tone[] = ['neutral', 'primary', 'normal', 'warning', 'fault', 'learning', 'repair'];

const TEXT_AND_BACKGROUND_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'primaryContainer'],
  ['neutral', 'track'],
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
  ['onPrimary', 'primary'],
  ['onFault', 'fault'],
  ...TONES.flatMap((tone): [ColorName, ColorName][] => [
    [tone, 'background'],
    [tone, 'surface'],
    [tone, `${tone}Container`],
    ['neutral', `${tone}Container`],
  ]),
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  function getLinearChannel(offset: number): number {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_scheme, colors) => {
  it.each(TEXT_AND_BACKGROUND_PAIRS)('keep %s readable on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
