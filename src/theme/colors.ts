export const lightColors = {
  header: '#0B3640',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#A9C9CF',
  headerControl: 'rgba(255, 255, 255, 0.11)',
  headerAccent: '#4CC7D4',
  background: '#F2F5F6',
  surface: '#FFFFFF',
  surfaceMuted: '#F6F9F9',
  track: '#DCE4E6',
  pressed: 'rgba(16, 36, 43, 0.07)',
  scrim: '#04141A',
  text: '#10242B',
  textSecondary: '#52676E',
  border: '#DCE4E6',
  inputBorder: '#7F959B',
  primary: '#0A7683',
  primaryContainer: '#E0F1F3',
  onPrimary: '#FFFFFF',
  neutral: '#4A5F66',
  neutralContainer: '#E8EEEF',
  normal: '#1B7443',
  normalContainer: '#EEF3F1',
  warning: '#955400',
  warningContainer: '#FFF0D1',
  warningFill: '#F0A11B',
  fault: '#BE2620',
  faultContainer: '#FDE6E4',
  onFault: '#FFFFFF',
  learning: '#2859C5',
  learningContainer: '#E6EDFC',
  repair: '#6747AE',
  repairContainer: '#EEE9F9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  header: '#0B2229',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#A9C9CF',
  headerControl: 'rgba(255, 255, 255, 0.11)',
  headerAccent: '#4CC7D4',
  background: '#081418',
  surface: '#12242A',
  surfaceMuted: '#0E1D22',
  track: '#243A41',
  pressed: 'rgba(232, 241, 243, 0.08)',
  scrim: '#000000',
  text: '#E8F1F3',
  textSecondary: '#9BB1B7',
  border: '#243A41',
  inputBorder: '#7F959B',
  primary: '#4CC7D4',
  primaryContainer: '#12383F',
  onPrimary: '#04262B',
  neutral: '#B0C3C8',
  neutralContainer: '#20353C',
  normal: '#6BD49A',
  normalContainer: '#1A2F2F',
  warning: '#FFC45E',
  warningContainer: '#3B2C0E',
  warningFill: '#F0A11B',
  fault: '#FF8F87',
  faultContainer: '#431B19',
  onFault: '#330806',
  learning: '#9BB9FF',
  learningContainer: '#1A2A4F',
  repair: '#C3ADF7',
  repairContainer: '#2C2249',
};

/** A foreground colour that has a matching `<tone>Container` background. */
export type Tone = 'neutral' | 'primary' | 'normal' | 'warning' | 'fault' | 'learning' | 'repair';

/** The header is dark in both colour schemes, so it always takes the dark foreground. */
export function getHeaderToneColor(tone: Tone): string {
  return darkColors[tone];
}
