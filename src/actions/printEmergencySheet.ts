import type { App } from './app';
import { emergencySheetHtml } from '../backup/emergencySheet';

/** Opens the print dialog with the sheet in the app's language. */
export function printEmergencySheet({ language, presence, services, t }: App): Promise<void> {
  const html = emergencySheetHtml(t, language.getState());
  return presence.withSystemUi(() => services.printer.print(html));
}
