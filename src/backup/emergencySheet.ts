import type { ParseKeys, TFunction } from 'i18next';

import { escapeHtml, sheetPage } from './sheetPage';
import type { Language } from '../i18n/languages';

/** A page to fill in by hand. It is made from the app's own strings, and from nothing else. */
export function emergencySheetHtml(t: TFunction, language: Language): string {
  const text = (key: ParseKeys): string => escapeHtml(t(key));

  const body = `
    <p>${text('emergencySheet.intro')}</p>
    <p class="warning">${text('emergencySheet.warning')}</p>
    <div class="blank">${text('masterPassword.label')}</div>
    <div class="blank">${text('emergencySheet.backupPassword')}</div>
    <div class="blank tall">${text('emergencySheet.whereabouts')}</div>
    <div class="blank small">${text('emergencySheet.date')}</div>
    <h2>${text('emergencySheet.steps')}</h2>
    <ol>
      <li>${text('emergencySheet.install')}</li>
      <li>${escapeHtml(t('emergencySheet.restore', { restore: t('welcome.restore') }))}</li>
      <li>${text('emergencySheet.open')}</li>
      <li>${text('emergencySheet.finish')}</li>
    </ol>
    <footer>${text('emergencySheet.keepCurrent')}</footer>`;
  return sheetPage(t, language, t('emergencySheet.title'), body);
}
