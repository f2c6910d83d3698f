import { reloadAppAsync } from 'expo';

import { runtime } from './runtime';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const error = new Error('PIN 0042');

function listen() {
  const systemHandler = jest.fn();
  const listener = jest.fn();
  ErrorUtils.setGlobalHandler(systemHandler);
  return { systemHandler, listener, unsubscribe: runtime.onUncaughtError(listener) };
}

it('gives an uncaught error to the listener and keeps it from the system', () => {
  const { systemHandler, listener } = listen();
  ErrorUtils.reportFatalError(error);
  expect(listener).toHaveBeenCalledWith(error);
  expect(systemHandler).not.toHaveBeenCalled();
});

it('gives errors back to the system when unsubscribed', () => {
  const { systemHandler, unsubscribe } = listen();
  unsubscribe();
  ErrorUtils.reportFatalError(error);
  expect(systemHandler).toHaveBeenCalledWith(error, true);
});

it('restarts by reloading the app', async () => {
  await runtime.restart();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
