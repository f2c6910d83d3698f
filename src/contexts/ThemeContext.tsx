import { createContext, type ReactNode, use, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { PaletteName } from '../constants/colors';
import { TABLET, WIDE_MIN_WIDTH } from '../constants/layout';
import { createTheme, type Theme } from '../constants/theme';
import type { Face } from '../constants/typography';

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  palette: PaletteName;
  face: Face;
  direction: 'ltr' | 'rtl';
  children: ReactNode;
}

export function ThemeProvider({
  palette,
  face,
  direction,
  children,
}: ThemeProviderProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isRtl = direction === 'rtl';
  const isTablet = Math.min(width, height) >= TABLET.minWidth;
  const isWide = width >= WIDE_MIN_WIDTH;
  const theme = useMemo(
    () => createTheme({ palette, face, isRtl, isTablet, isWide }),
    [palette, face, isRtl, isTablet, isWide],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider above it');
  return theme;
}

/** Makes a `useStyles` hook. Its sheet is built once a theme, however many components use it. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    let sheet = sheets.get(theme);
    if (!sheet) {
      sheet = StyleSheet.create(describe(theme));
      sheets.set(theme, sheet);
    }
    return sheet;
  };
}
