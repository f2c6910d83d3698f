import { expect, type Page } from '@playwright/test';

import { buildPage } from '../../scripts/sandboxPages';
import type { FromPage, ToPage } from '../../src/sandbox/messages';
import type { PageName } from '../../src/services/sandbox';

/** Runs a page on the whole screen, and talks to it as Android's web view does. */
export async function openPage(page: Page, name: PageName, bytes: Uint8Array, mediaType = '') {
  const told: FromPage[] = [];
  await page.exposeFunction('tellTest', (text) => told.push(JSON.parse(text)));
  const webView = '<script>ReactNativeWebView = { postMessage: tellTest }</script>';
  await page.setContent(buildPage(name).replace('<meta', `${webView}<meta`));

  const post = (message: ToPage) =>
    page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(message),
    );
  const hears = (message) =>
    expect.poll(() => told).toContainEqual(expect.objectContaining(message));

  await hears({ type: 'ready' });
  for (const piece of [bytes.slice(0, 30), bytes.slice(30)]) {
    await post({ type: 'piece', base64: Buffer.from(piece).toString('base64') });
  }
  await post({ type: 'open', mediaType });
  return { told, post, hears };
}

/** Runs in the page. */
export function colorAtCorner(canvas: HTMLCanvasElement) {
  return [...canvas.getContext('2d').getImageData(5, 5, 1, 1).data];
}

/** Of the band at the top of each made-up PDF. */
export const BAND_COLOR = [31, 76, 140, 255];
