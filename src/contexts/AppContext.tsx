import { createContext, use, type ReactNode } from 'react';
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

const startedApps = new WeakMap<Services, App>();

/** Android can mount the root again in a running app. A second set of stores would hold a second key. */
function startOnce(services: Services): App {
  let app = startedApps.get(services);
  if (!app) {
    app = { services, stores: createStores(services) };
    startedApps.set(services, app);
    void startStores(app.stores);
  }
  return app;
}

/** Hands the services, and the stores made from them, to every screen. */
export function AppProvider({ services, children }: AppProviderProps): ReactNode {
  const app = startOnce(services);

  return (
    <AppContext value={app}>
      <I18nextProvider i18n={app.stores.i18n}>{children}</I18nextProvider>
    </AppContext>
  );
}

function useRunningApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('This needs an AppProvider above it');
  return app;
}

export function useServices(): Services {
  return useRunningApp().services;
}

export function useApp(): Stores {
  return useRunningApp().stores;
}
