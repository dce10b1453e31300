import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type FontWeightName,
  type TextVariant,
} from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const IsNestedContext = createContext(false);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
}

/** A `Text` inside another inherits each property that it does not set. */
export function Text({ variant, color, weight, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const isNested = useContext(IsNestedContext);
  const resolvedVariant = variant ?? (isNested ? undefined : 'body');
  const resolvedColor = color ?? (isNested ? undefined : 'text');

  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        style={[
          resolvedVariant && typography[resolvedVariant],
          resolvedColor && { color: colors[resolvedColor] },
          weight && { fontFamily: fontFamilies[weight] },
          align && { textAlign: align },
          style,
        ]}
      />
    </IsNestedContext>
  );
}
