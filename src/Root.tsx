import { ExpoRoot, type RequireContext } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProvider } from './contexts/AppContext';
import type { Services } from './services/services';

interface RootProps {
  services: Services;
  /** Only Metro has `require.context`, so tests list the same folder themselves. */
  routes?: RequireContext;
}

/** The whole app. Each entry point hands it the services that it is to run on. */
export function Root({ services, routes = require.context('./app') }: RootProps): ReactNode {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}
