import { createPhone, type Phone, type PhoneOptions } from './phone';
import { quickCrypto } from './phone/crypto';
import { createApp, type App } from '../src/actions/app';
import { acceptBiometricsOffer } from '../src/actions/biometrics';
import { createVault } from '../src/actions/createVault';
import { startApp } from '../src/actions/lifecycle';
import { unlockWithPassword } from '../src/actions/unlock';
import type { Settings } from '../src/store/settings';
import type { Entry } from '../src/vault/model/entry';

export const PASSWORD = 'walnut harbour lantern';

/** The app's stores, running on a test phone without any screens. */
export interface Running extends App {
  phone: Phone;
}

export interface VaultOptions extends PhoneOptions {
  entries?: Entry[];
  isPro?: boolean;
  withBiometrics?: boolean;
  settings?: Partial<Settings>;
}

export async function launchStores(phone: Phone): Promise<Running> {
  const app = createApp(phone.services);
  await startApp(app);
  return { ...app, phone };
}

/** A new phone with an unlocked, fully loaded vault. */
export async function openVault(options: VaultOptions = {}): Promise<Running> {
  const phone = createPhone({ crypto: quickCrypto, ...options });
  if (options.isPro) phone.billing.subscribe();
  const app = await launchStores(phone);
  await app.plan.refresh();
  await app.settings.update({ diagnosticsEnabled: true, ...options.settings });
  await createVault(app, PASSWORD, async (transaction) => {
    for (const entry of options.entries ?? []) await transaction.save(entry);
  });
  if (options.withBiometrics) await acceptBiometricsOffer(app);
  await app.vault.whenLoaded();
  return app;
}

/** Kills the app and starts it again. It comes up locked. */
export function restart({ phone }: { phone: Phone }): Promise<Running> {
  phone.kill();
  return launchStores(phone);
}

/** Kills the app, starts it again and unlocks it. */
export async function reopen(app: { phone: Phone }, password = PASSWORD): Promise<Running> {
  const restarted = await restart(app);
  await unlockWithPassword(restarted, password);
  await restarted.vault.whenLoaded();
  return restarted;
}

export function titlesOf({ vault }: App): string[] {
  return vault.getState().entries.map((entry) => entry.title);
}
