import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../theme/colors';

export function Logo({ size = 52 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={lightColors.primary} />
        <G fill="none" stroke={lightColors.onPrimary} strokeLinecap="round" strokeLinejoin="round">
          <Circle
            cx={48}
            cy={48}
            r={30}
            strokeWidth={6}
            strokeDasharray="48.83 14"
            strokeDashoffset={-7}
          />
          <Path d="M31 49h7l5-13 9 25 5-12h8" strokeWidth={5} />
        </G>
      </Svg>
    </View>
  );
}
