import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

it('passes on each change of state', () => {
  const heard = [];
  lifecycle.onChange((presence) => heard.push(presence));
  const [, report] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(report);
  expect(heard).toEqual(['inactive', 'background', 'active']);
});

it('counts an unknown state as inactive', () => {
  AppState.currentState = 'unknown';
  expect(lifecycle.current()).toBe('inactive');
});

it('stops listening when unsubscribed', () => {
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = lifecycle.onChange(jest.fn());
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalled();
});
