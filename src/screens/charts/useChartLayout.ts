import { useWindowDimensions } from 'react-native';
import { clampToRange } from '../../models/chart/series';

const PORTRAIT_HEIGHT_RATIO = 0.37;
/** The header, the card's other rows, and the top of what follows, which invites scrolling. */
const LANDSCAPE_RESERVED_HEIGHT = 156;
const CANVAS_HEIGHT_RANGE = { min: 180, max: 480 };

export function useChartLayout() {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const preferredHeight = isLandscape
    ? height - LANDSCAPE_RESERVED_HEIGHT
    : height * PORTRAIT_HEIGHT_RATIO;
  return {
    isLandscape,
    canvasHeight: clampToRange(Math.round(preferredHeight), CANVAS_HEIGHT_RANGE),
  };
}
