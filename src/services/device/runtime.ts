import { reloadAppAsync } from 'expo';

import type { Runtime } from '../system';

export const runtime: Runtime = {
  restart: () => reloadAppAsync(),
  onUncaughtError(listener) {
    // The listener takes the place of React Native's handler, which would end the app before a
    // report could leave, and write the message, which can quote a secret, to the system's log.
    const previous = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error) => listener(error));
    return () => ErrorUtils.setGlobalHandler(previous);
  },
};
