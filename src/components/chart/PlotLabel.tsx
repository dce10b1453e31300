import { Text as SvgText, type TextAnchor } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { fontFamilies } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface PlotLabelProps {
  text: string;
  x: number;
  /** The text's baseline. */
  y: number;
  fontSize: number;
  anchor?: TextAnchor;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  testID?: string;
}

/** Text inside a chart's SVG, in the app's font. */
export function PlotLabel({
  text,
  anchor = 'middle',
  color = 'textSecondary',
  weight = 'regular',
  ...svgProps
}: PlotLabelProps) {
  const { colors } = useTheme();
  return (
    <SvgText
      {...svgProps}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={fontFamilies[weight]}
    >
      {text}
    </SvgText>
  );
}
