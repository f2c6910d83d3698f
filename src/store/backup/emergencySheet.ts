import { emergencySheetHtml } from '../../backup/emergencySheet';
import { matchLanguage } from '../../i18n/matchLanguage';
import type { Services } from '../../services/services';
import type { CoreStores } from '../coreStores';

export interface EmergencySheet {
  /** Opens the print dialog with the sheet in the app's language. */
  print(): Promise<void>;
}

export function createEmergencySheet(
  { printer }: Pick<Services, 'printer'>,
  { i18n, presence, t }: Pick<CoreStores, 'i18n' | 'presence' | 't'>,
): EmergencySheet {
  function print(): Promise<void> {
    const html = emergencySheetHtml(t, matchLanguage([i18n.language]));
    return presence.withSystemUi(() => printer.print(html));
  }

  return { print };
}
