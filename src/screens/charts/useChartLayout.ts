import { useWindowDimensions } from 'react-native';
import { clampToRange } from '../../models/chart/series';

const CANVAS_HEIGHT_RATIO = 0.37;
const CANVAS_HEIGHT_RANGE = { min: 240, max: 480 };

/** In landscape the chart fills the screen's height, so `canvasHeight` is undefined. */
export function useChartLayout() {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const canvasHeight = clampToRange(Math.round(height * CANVAS_HEIGHT_RATIO), CANVAS_HEIGHT_RANGE);
  return { isLandscape, canvasHeight: isLandscape ? undefined : canvasHeight };
}
