import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../ui/theme';

/** The app draws its own bars, so the navigator needs only the ground between two screens. */
export function useNavigationTheme(): Theme {
  const { dark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.ground },
    }),
    [dark, colors],
  );
}
