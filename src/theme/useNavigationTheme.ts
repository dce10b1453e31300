import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { fontFamilies } from './typography';
import { useTheme } from './useTheme';

const fonts: NavigationTheme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.fault,
      },
    }),
    [colors, isDark],
  );
}
