import type { TFunction } from 'i18next';

import { directionOf, type Language } from '../i18n/languages';

// The margin is the body's, because expo-print gives the page none on iOS. It fits A4 and Letter.
const STYLE = `
  @page { margin: 0; }
  body { margin: 0; padding: 16mm 20mm 0; color: #0b1220; font: 10.5pt/1.45 system-ui, sans-serif; }
  header { padding-bottom: 3mm; border-bottom: 2pt solid #1d4ed8; }
  header p { margin: 0; color: #1d4ed8; font-size: 12pt; font-weight: 700; }
  h1 { margin: 0; font-size: 24pt; line-height: 1.25; }
  h2 { margin: 7mm 0 2mm; font-size: 13pt; }
  p { margin: 3.5mm 0; }
  ol { margin: 0; padding-inline-start: 6mm; }
  li { margin-bottom: 1.5mm; padding-inline-start: 1mm; }
  li::marker { color: #1d4ed8; font-weight: 700; }
  .warning { margin-bottom: 6mm; padding-inline-start: 3mm; border-inline-start: 3pt solid #a14e06; font-weight: 700; }
  .blank { height: 19mm; margin-top: 3mm; padding: 2mm 3mm; border: 0.75pt solid #7a8799; border-radius: 2.5mm; font-size: 9pt; font-weight: 700; }
  .tall { height: 28mm; }
  .small { width: 60mm; height: 12mm; }
  svg { display: block; width: 55mm; margin: 0 auto; }
  pre { margin: 0; font: 700 20pt/1.4 ui-monospace, monospace; text-align: center; }
  footer { margin-top: 6mm; padding-top: 3mm; border-top: 0.75pt solid #7a8799; color: #334155; font-size: 9pt; }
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
