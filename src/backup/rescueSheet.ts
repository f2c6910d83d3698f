import type { ParseKeys, TFunction } from 'i18next';

import { escapeHtml, sheetPage } from './sheetPage';
import type { Language } from '../i18n/languages';
import { qrSvg } from '../lib/qrModules';
import { formatCode } from '../sync/codes';
import { DEFAULT_IDLE_SPACE_DAYS } from '../sync/wire';

/** The code has a page of its own, because the emergency sheet has a box for the password. */
export function rescueSheetHtml(t: TFunction, language: Language, code: string): string {
  const text = (key: ParseKeys): string => escapeHtml(t(key));

  const body = `
    <p>${text('rescue.sheet.intro')}</p>
    <p class="warning">${text('rescue.sheet.warning')}</p>
    ${qrSvg(code)}
    <pre dir="ltr">${escapeHtml(formatCode(code))}</pre>
    <h2>${text('emergencySheet.steps')}</h2>
    <ol>
      <li>${text('rescue.sheet.install')}</li>
      <li>${escapeHtml(t('rescue.sheet.enter', { link: t('welcome.link') }))}</li>
      <li>${text('rescue.sheet.password')}</li>
    </ol>
    <footer>${escapeHtml(t('rescue.sheet.validity', { days: DEFAULT_IDLE_SPACE_DAYS }))}</footer>`;
  return sheetPage(t, language, t('rescue.title'), body);
}
