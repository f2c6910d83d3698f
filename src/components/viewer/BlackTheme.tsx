import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { ThemeProvider } from '../../contexts/ThemeContext';

/** Photos are shown on black, whatever the user's theme. */
export function BlackTheme({ children }: { children: ReactNode }): ReactNode {
  const { language, services } = useApp();
  const face = useStore(language, ({ script }) => (script === 'latin' ? 'archivo' : 'system'));

  return (
    <ThemeProvider palette="black" face={face} direction={services.locale.direction()}>
      <StatusBar style="light" />
      {children}
    </ThemeProvider>
  );
}
