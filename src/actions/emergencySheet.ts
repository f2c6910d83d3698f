import type { App } from './app';

export type SheetStanding = 'none' | 'outdated' | 'kept';

export function sheetStandingOf({ session, settings }: App): SheetStanding {
  const { sheetKeptForSalt } = settings.getState();
  if (sheetKeptForSalt === null) return 'none';
  return sheetKeptForSalt === session.meta().salt ? 'kept' : 'outdated';
}

/** Only the user can tell: a print dialog says nothing of what became of the page. */
export function noteSheetKept({ session, settings }: App): Promise<void> {
  return settings.update({ sheetKeptForSalt: session.meta().salt });
}
