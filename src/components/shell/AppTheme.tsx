import { DefaultTheme, LocaleProvider, ThemeProvider as RouterThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useServices, useApp } from '../../contexts/AppContext';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext';
import { useSetting } from '../../hooks/useSetting';

/** Works out the theme from the user's setting, the device and the language. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const choice = useSetting('theme');
  const devicePalette = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isLatin = useStore(useApp().language, ({ script }) => script === 'latin');
  const direction = useServices().locale.direction();

  return (
    <ThemeProvider
      palette={choice === 'system' ? devicePalette : choice}
      face={isLatin ? 'archivo' : 'system'}
      direction={direction}
    >
      <LocaleProvider direction={direction}>
        <SystemColors>{children}</SystemColors>
      </LocaleProvider>
    </ThemeProvider>
  );
}

/** Colours what the app does not draw itself: the status bar, and the ground behind transitions. */
function SystemColors({ children }: { children: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();
  const routerTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return (
    <RouterThemeProvider value={routerTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </RouterThemeProvider>
  );
}
