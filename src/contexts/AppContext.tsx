import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Services } from '../services/services';
import { createStores, startStores, type Stores } from '../store/stores';

interface App {
  services: Services;
  stores: Stores;
}

const AppContext = createContext<App | null>(null);

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

/** Makes the stores from the services, starts them, and hands both to every screen. */
export function AppProvider({ services, children }: AppProviderProps): ReactNode {
  const [app] = useState<App>(() => ({ services, stores: createStores(services) }));

  useEffect(() => {
    void startStores(app.stores);
  }, [app]);

  return (
    <AppContext value={app}>
      <I18nextProvider i18n={app.stores.i18n}>{children}</I18nextProvider>
    </AppContext>
  );
}

function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('This needs an AppProvider above it');
  return app;
}

export function useServices(): Services {
  return useApp().services;
}

export function useStores(): Stores {
  return useApp().stores;
}
