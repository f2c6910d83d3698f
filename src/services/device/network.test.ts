import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function reconnectsDuring(states) {
  const listener = jest.fn();
  createNetwork().onReconnect(listener);
  const [report] = addEventListener.mock.lastCall;
  for (const isConnected of states) report({ isConnected });
  return listener.mock.calls.length;
}

it("turns netinfo's own requests off", () => {
  createNetwork();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('reports each return from offline once', () => {
  expect(reconnectsDuring([false, true, true, false, null, true])).toBe(2);
});

it('reports nothing on a phone that was never offline', () => {
  expect(reconnectsDuring([null, true, true])).toBe(0);
});
