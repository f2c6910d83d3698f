import type { ParseKeys, TFunction } from 'i18next';

import { SUBFOLDER_PREFIX } from './automatic/names';
import { BACKUP_FORMATS, backupFileName } from './backupFile';
import { escapeHtml, sheetPage } from './sheetPage';
import type { Language } from '../i18n/languages';

const EXAMPLE_NAMES = [
  ...BACKUP_FORMATS.map((format) => backupFileName(new Date(2026, 0, 31), format)),
  `${SUBFOLDER_PREFIX}1a2b3c4d`,
];

/** A page to fill in by hand. It is made from the app's own strings, and from nothing else. */
export function emergencySheetHtml(t: TFunction, language: Language): string {
  const text = (key: ParseKeys): string => escapeHtml(t(key));
  const names = EXAMPLE_NAMES.map((name) => `<code dir="ltr">${name}</code>`).join(' ');

  const body = `
    <p>${text('emergencySheet.intro')}</p>
    <p class="warning">${text('emergencySheet.warning')}</p>
    <div class="blanks">
      <div class="wide">${text('masterPassword.label')}</div>
      <div class="wide">${text('emergencySheet.backupPassword')}</div>
      <div class="wide">${text('emergencySheet.whereabouts')}</div>
      <div>${text('emergencySheet.rescueWhereabouts')}</div>
      <div>${text('emergencySheet.date')}</div>
    </div>
    <h2>${text('emergencySheet.withPhone')}</h2>
    <p>${text('emergencySheet.unlock')}</p>
    <h2>${text('emergencySheet.withBackup')}</h2>
    <ol>
      <li>${text('emergencySheet.find')}<br>${names}</li>
      <li>${text('emergencySheet.install')}</li>
      <li>${escapeHtml(t('emergencySheet.restore', { restore: t('welcome.restore') }))}</li>
      <li>${text('emergencySheet.open')}</li>
      <li>${text('emergencySheet.finish')}</li>
    </ol>
    <h2>${text('emergencySheet.withCode')}</h2>
    <p>${escapeHtml(t('emergencySheet.rescue', { rescue: t('rescue.title') }))}</p>
    <footer>${text('emergencySheet.keepCurrent')}</footer>`;
  return sheetPage(t, language, t('emergencySheet.title'), body);
}
