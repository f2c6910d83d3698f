import { chromium, type Page } from '@playwright/test';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpo } from './expo';
import { PREVIEW_PORT } from '../../dev/ports';
import { chromiumPath } from '../chromium';

const HOST = '127.0.0.1';
const ADDRESS = `http://${HOST}:${PREVIEW_PORT}`;
/** Hermes, the phone's engine, only interprets. */
const INTERPRETER_ONLY = '--js-flags=--no-opt --no-maglev --no-sparkplug';
/** The bundle then calls each module by its file's path, not by a number. */
const NAMED_MODULES = { EXPO_USE_METRO_REQUIRE: '1' };

/** Gives a phone-sized page with storage of its own. */
type NewPage = () => Promise<Page>;

function serve(folder: string): Server {
  return createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', ADDRESS);
    if (pathname.endsWith('.wasm')) response.setHeader('Content-Type', 'application/wasm');
    readFile(join(folder, pathname === '/' ? 'index.html' : pathname)).then(
      (bytes) => response.end(bytes),
      () => response.writeHead(404).end(),
    );
  });
}

/** Builds the preview as a release is built, and offers it in Chromium until the work is done. */
export async function withWebBuild<Result>(
  work: (newPage: NewPage) => Promise<Result>,
): Promise<Result> {
  const browser = await chromium.launch({
    executablePath: chromiumPath(),
    args: [INTERPRETER_ONLY],
  });
  const folder = mkdtempSync(join(tmpdir(), 'innerpocket-web-'));
  const server = serve(folder);
  try {
    await once(server.listen(PREVIEW_PORT, HOST), 'listening');
    runExpo('expo', ['export', '--platform', 'web', '--output-dir', folder, 'dev'], NAMED_MODULES);
    const viewport = { width: 390, height: 844 };
    return await work(() => browser.newPage({ baseURL: ADDRESS, locale: 'en-US', viewport }));
  } finally {
    await browser.close();
    server.close();
    rmSync(folder, { recursive: true, force: true });
  }
}
