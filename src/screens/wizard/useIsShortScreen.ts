import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** Whether decoration must give way, at the user's text size, to keep the next action in view. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
