import type { TFunction } from 'i18next';

import { directionOf, type Language } from '../i18n/languages';

// The margin is the body's, because expo-print gives the page none on iOS. It fits A4 and Letter.
const STYLE = `
  @page { margin: 0; }
  body { margin: 0; padding: 13mm 16mm 0; color: #0b1220; font: 10pt/1.35 system-ui, sans-serif; }
  header { padding-bottom: 2mm; border-bottom: 2pt solid #1d4ed8; }
  header p { margin: 0; color: #1d4ed8; font-size: 12pt; font-weight: 700; }
  h1 { margin: 0; font-size: 20pt; line-height: 1.25; }
  h2 { margin: 4mm 0 1mm; font-size: 11.5pt; }
  p { margin: 3mm 0; }
  h2 + p { margin: 0; }
  ol { margin: 0; padding-inline-start: 6mm; }
  li { margin-bottom: 0.5mm; padding-inline-start: 1mm; }
  li::marker { color: #1d4ed8; font-weight: 700; }
  code { display: inline-block; padding: 0 1mm; border: 0.5pt solid #7a8799; border-radius: 1mm; font-size: 8.5pt; }
  .warning { padding-inline-start: 3mm; border-inline-start: 3pt solid #a14e06; font-weight: 700; }
  .blanks { display: grid; grid-template-columns: 3fr 1fr; gap: 2mm; }
  .blanks div { height: 16mm; padding: 1.5mm 3mm; border: 0.75pt solid #7a8799; border-radius: 2.5mm; font-size: 8.5pt; font-weight: 700; }
  .wide { grid-column: span 2; }
  svg { display: block; width: 55mm; margin: 0 auto; }
  pre { margin: 0; font: 700 20pt/1.4 ui-monospace, monospace; text-align: center; }
  footer { margin-top: 4mm; padding-top: 2mm; border-top: 0.75pt solid #7a8799; color: #334155; font-size: 9pt; }
`;

/** One printed page. `title` is text, and `body` is HTML. */
export function sheetPage(t: TFunction, language: Language, title: string, body: string): string {
  return `<!DOCTYPE html>
<html lang="${language.tag}" dir="${directionOf(language)}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <header>
      <p>${escapeHtml(t('app.name'))}</p>
      <h1>${escapeHtml(title)}</h1>
    </header>
    ${body}
  </body>
</html>`;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
