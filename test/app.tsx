import { act, cleanupAsync, render, screen } from '@testing-library/react-native';
import { requireContext } from 'expo-router/internal/testing';
import { resolve } from 'node:path';

import { createPhone, type Phone, type PhoneOptions } from './phone';
import { quickCrypto } from './phone/crypto';
import { openVault, PASSWORD, type VaultOptions } from './stores';
import { settle, tap, type } from './user';
import { Root } from '../src/Root';
import type { Entry } from '../src/vault/model/entry';

const routes = requireContext(resolve('src/app'));
// Loading every screen takes a while, which should not count against the first test's time.
routes.keys().forEach((route) => routes(route));

export const LOCKS_AT_ONCE = { settings: { autoLockSeconds: 0 } } satisfies VaultOptions;

/** Starts the whole app on a phone, after killing any earlier run on it. */
export function launchApp(phone: Phone) {
  phone.kill();
  return mountApp(phone);
}

export async function launchAndUnlock(phone: Phone, password = PASSWORD) {
  await launchApp(phone);
  await unlock(password);
  return phone;
}

/** Builds the screens anew, in the process that is running. */
export async function mountApp(phone: Phone) {
  await cleanupAsync();
  jest.useFakeTimers({ now: Date.now() });
  render(<Root services={phone.services} routes={routes} />);
  await screen.findAllByRole('button');
  await settle();
  return phone;
}

/** A new install, on its Welcome screen. */
export function installApp(options: PhoneOptions = {}) {
  return launchApp(createPhone({ crypto: quickCrypto, ...options }));
}

/** A phone that holds a vault, with the app not running. */
export async function phoneWithVault(options: VaultOptions = {}) {
  jest.useRealTimers();
  const { phone } = await openVault(options);
  phone.kill();
  return phone;
}

/** The app on its Unlock screen. */
export async function openLockedApp(options: VaultOptions = {}) {
  return launchApp(await phoneWithVault(options));
}

/** The app on its Vault List. */
export async function openApp(options: VaultOptions = {}) {
  const phone = await openLockedApp(options);
  if (!options.withBiometrics) await unlock();
  await screen.findByRole('tab', { name: 'Vault' });
  return phone;
}

/** The app on the detail screen of its only entry. */
export async function openEntry(entry: Entry, options: VaultOptions = {}) {
  const phone = await openApp({ entries: [entry], ...options });
  await tap(entry.title);
  return phone;
}

/** The app in the editor of its only entry. */
export async function openEditor(entry: Entry, options: VaultOptions = {}) {
  const phone = await openEntry(entry, options);
  await tap('Edit');
  return phone;
}

export async function unlock(password = PASSWORD) {
  await type('Master password', password);
  await tap('Unlock');
}

/** Goes to another app, and comes back after some seconds. */
export async function stayAway(phone: Phone, seconds = 0) {
  act(() => phone.lifecycle.leave());
  await settle();
  phone.clock.advance(seconds * 1000);
  act(() => phone.lifecycle.comeBack());
  await settle();
}
