import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { Column } from '../ui/layout/Column';
import { Page } from '../ui/layout/Page';

/** Photos are shown on black, whatever the theme. */
export function BlackPage({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { language, services } = useApp();
  const face = useStore(language, ({ script }) => (script === 'latin' ? 'archivo' : 'system'));

  return (
    <ThemeProvider palette="black" face={face} direction={services.locale.direction()}>
      <StatusBar style="light" />
      <Column grow role="dialog" aria-modal aria-label={label}>
        <Page>{children}</Page>
      </Column>
    </ThemeProvider>
  );
}
