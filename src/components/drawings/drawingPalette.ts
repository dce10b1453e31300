import { darkColors, lightColors } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

const lightPalette = {
  line: '#12303A',
  detailLine: '#6F8E96',
  lightFill: '#F4F8F9',
  bodyFill: '#DCE8EB',
  metalFill: '#B9CDD2',
  labelFill: '#FFFFFF',
  shadow: 'rgba(185, 205, 210, 0.45)',
  sensorFill: lightColors.primary,
  onSensor: '#FFFFFF',
  accent: lightColors.primary,
  markerFill: '#12303A',
  onMarker: '#FFFFFF',
};

export type DrawingPalette = typeof lightPalette;

const darkPalette: DrawingPalette = {
  line: '#A9C4CA',
  detailLine: '#5C7C85',
  lightFill: '#27434B',
  bodyFill: '#1B333A',
  metalFill: '#3A5962',
  labelFill: '#12242A',
  shadow: 'rgba(0, 0, 0, 0.35)',
  sensorFill: '#128796',
  onSensor: '#FFFFFF',
  accent: darkColors.primary,
  markerFill: darkColors.text,
  onMarker: darkColors.background,
};

const headerPalette: DrawingPalette = {
  ...lightPalette,
  shadow: 'rgba(0, 0, 0, 0.25)',
  sensorFill: '#1FA3B3',
  accent: lightColors.headerAccent,
};

export type DrawingPlacement = 'surface' | 'header';

export function useDrawingPalette(placement: DrawingPlacement = 'surface'): DrawingPalette {
  const { isDark } = useTheme();
  if (placement === 'header') return headerPalette;
  return isDark ? darkPalette : lightPalette;
}
