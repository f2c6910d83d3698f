import { createContext, use, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createApp, type App } from '../actions/app';
import { startApp } from '../actions/lifecycle';
import type { Services } from '../services/services';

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
    app = createApp(services);
    startedApps.set(services, app);
    void startApp(app);
  }
  return app;
}

/** Hands the services, and the stores made from them, to every screen. */
export function AppProvider({ services, children }: AppProviderProps): ReactNode {
  const app = startOnce(services);

  return (
    <AppContext value={app}>
      <I18nextProvider i18n={app.i18n}>{children}</I18nextProvider>
    </AppContext>
  );
}

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('This needs an AppProvider above it');
  return app;
}

export function useServices(): Services {
  return useApp().services;
}
