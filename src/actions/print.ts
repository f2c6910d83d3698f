import type { App } from './app';
import { emergencySheetHtml } from '../backup/emergencySheet';

/** Opens the print dialog with the sheet in the app's language. */
export function printEmergencySheet(app: App): Promise<void> {
  return print(app, emergencySheetHtml(app.t, app.language.getState()));
}

async function print({ presence, services }: App, html: string): Promise<void> {
  await presence.withSystemUi(() => services.printer.print(html));
  presence.expectSystemUi();
}
