import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';

const CORNERS_PATH =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

/** The four corners that show where to hold the code. */
export function ScanFrame({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path
        d={CORNERS_PATH}
        fill="none"
        stroke={colors.headerAccent}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
