import type { App } from './app';
import { emergencySheetHtml } from '../backup/emergencySheet';
import { rescueSheetHtml } from '../backup/rescueSheet';

/** Opens the print dialog with the sheet in the app's language. */
export function printEmergencySheet(app: App): Promise<void> {
  return print(app, emergencySheetHtml(app.t, app.language.getState()));
}

export function printRescueCode(app: App, code: string): Promise<void> {
  return print(app, rescueSheetHtml(app.t, app.language.getState(), code));
}

async function print({ presence, services }: App, html: string): Promise<void> {
  await presence.withSystemUi(() => services.printer.print(html));
  presence.expectSystemUi();
}
