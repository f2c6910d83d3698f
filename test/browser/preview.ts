import type { Page } from '@playwright/test';

/** It waits long, because Metro builds part of the app only when the page asks for it. */
async function waitForFirstScreen(page: Page) {
  await page.locator('#root').getByText(/\S/).first().waitFor({ timeout: 90_000 });
}

/** Starts the app. On a page that has run it before, this is closing it and opening it again. */
export async function openPreview(page: Page, { controls = true } = {}) {
  await page.goto(controls ? '/' : '/?controls=off');
  await waitForFirstScreen(page);
}

/** Takes a label from dev/controls/controlGroups.ts. */
export async function pressDevControl(page: Page, label: string) {
  await page.getByRole('button', { name: 'Dev controls', exact: true }).click();
  const panel = page.getByRole('dialog', { name: 'Dev controls' });
  await panel.getByRole('button', { name: label, exact: true }).click();
}

/** Ends with the demo vault on the Unlock screen. */
export async function openDemoVault(page: Page, { controls = true } = {}) {
  await openPreview(page);
  const restarted = page.waitForEvent('load');
  await pressDevControl(page, 'Load the demo vault');
  await restarted;
  await waitForFirstScreen(page);
  if (!controls) await openPreview(page, { controls });
}

export function clipboardText(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}
