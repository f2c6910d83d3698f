import type { App } from './app';

export type SheetStanding = 'none' | 'outdated' | 'backupsChanged' | 'kept';

export function sheetStandingOf({ session, settings }: App): SheetStanding {
  const { backupsChangedSinceSheet, sheetKeptForSalt } = settings.getState();
  if (sheetKeptForSalt === null) return 'none';
  if (sheetKeptForSalt !== session.meta().salt) return 'outdated';
  return backupsChangedSinceSheet ? 'backupsChanged' : 'kept';
}

/** Only the user can tell: a print dialog says nothing of what became of the page. */
export function noteSheetKept({ session, settings }: App): Promise<void> {
  return settings.update({
    sheetKeptForSalt: session.meta().salt,
    backupsChangedSinceSheet: false,
  });
}
