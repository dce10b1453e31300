import { useWindowDimensions } from 'react-native';

const WIDTH_TO_WINDOW_HEIGHT_RATIOS = { small: 0.2, medium: 0.26, large: 0.32 };

/** A drawing shrinks on a short screen, so that the instructions under it stay in view. */
export function useDrawingWidth(size: keyof typeof WIDTH_TO_WINDOW_HEIGHT_RATIOS): number {
  return useWindowDimensions().height * WIDTH_TO_WINDOW_HEIGHT_RATIOS[size];
}
