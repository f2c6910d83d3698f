import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ModuleKind, ScriptTarget, transpile } from 'typescript';

import type { PageName } from '../src/services/sandbox';

const SOURCES = 'src/sandbox';
const PDF_JS = 'node_modules/pdfjs-dist';

/** One HTML file that holds all that the page needs, and may run nothing else and fetch nothing. */
export function buildPage(name: PageName): string {
  const scripts = [ownScript('bridge'), ...(name === 'pdf' ? pdfJsScripts() : []), ownScript(name)];
  const policy = [
    "default-src 'none'",
    `script-src 'wasm-unsafe-eval' ${scripts.map(hashSource).join(' ')}`,
    "style-src 'unsafe-inline'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ];
  return [
    '<!doctype html>',
    '<meta charset="utf-8" />',
    `<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}" />`,
    readFileSync(join(SOURCES, `${name}.html`), 'utf8'),
    '<body>',
    ...scripts.map((script) => `<script type="module">${script}</script>`),
  ].join('\n');
}

function hashSource(script: string): string {
  return `'sha256-${createHash('sha256').update(script).digest('base64')}'`;
}

/** It is not bundled, so it can import only types. */
function ownScript(name: string): string {
  const source = readFileSync(join(SOURCES, `${name}.ts`), 'utf8');
  return transpile(source, { target: ScriptTarget.ES2020, module: ModuleKind.ES2020 });
}

/** With its worker's script in the page, pdf.js starts no worker and asks for no address. */
function pdfJsScripts(): string[] {
  const data = pdfJsDataFiles().map((file) => [
    basename(file),
    readFileSync(join(PDF_JS, file), 'base64'),
  ]);
  return [
    readFileSync(join(PDF_JS, 'legacy/build/pdf.min.mjs'), 'utf8'),
    readFileSync(join(PDF_JS, 'legacy/build/pdf.worker.min.mjs'), 'utf8'),
    `globalThis.pdfjsData = ${JSON.stringify(Object.fromEntries(data))};`,
  ];
}

/** Without these, East Asian text, ticks in forms and JPEG 2000 scans would be left blank. */
function pdfJsDataFiles(): string[] {
  // The PDF standard names none of the maps for UTF-8 and UTF-32, which are half of the folder.
  const characterMaps = readdirSync(join(PDF_JS, 'cmaps'))
    .filter((file) => file.endsWith('.bcmap') && !/UTF(8|32)/.test(file))
    .map((file) => `cmaps/${file}`);
  return [
    ...characterMaps,
    'standard_fonts/FoxitDingbats.pfb',
    'standard_fonts/FoxitSymbol.pfb',
    'wasm/openjpeg.wasm',
  ];
}
