import type { Page } from '@playwright/test';

import { withWebBuild } from './webBuild';
import english from '../../src/i18n/locales/en.json';
import { openDemoVault, openPreview } from '../../test/browser/preview';

const UNLOCK_SCREEN = 'src/app/(locked)/unlock.tsx';

/** Large parts of the bundle that unlocking does not need. */
const DEFERRED = [
  /^node_modules\/@scure\/bip39\//,
  /^node_modules\/@zxcvbn-ts\//,
  /^node_modules\/axios\//,
  /^node_modules\/card-validator\//,
  /^node_modules\/fflate\//,
  /^node_modules\/ibantools\//,
  /^node_modules\/otpauth\//,
  /^node_modules\/papaparse\//,
  /^node_modules\/react-native-zoom-toolkit\//,
  /^node_modules\/saxen\//,
  /^src\/components\/licences\//,
  /^src\/i18n\/locales\/(?!en\.json)/,
  /^src\/importers\//,
];

/** The bundle wraps each file in a function, and names the file right after it. */
const FILE_AFTER_FUNCTION = /^,"([^"]+)",[[{]/;

/** Asks Chromium's code coverage which files run between the start and the Unlock screen. */
async function filesRunAtStart(page: Page): Promise<string[]> {
  await openDemoVault(page);
  await page.coverage.startJSCoverage();
  await openPreview(page, { controls: false });
  await page.getByText(english.unlock.title).waitFor();
  const scripts = await page.coverage.stopJSCoverage();

  return scripts.flatMap(({ source = '', functions }) =>
    functions.flatMap(({ ranges: [whole] }) => {
      if (!whole?.count) return [];
      return FILE_AFTER_FUNCTION.exec(source.slice(whole.endOffset))?.[1] ?? [];
    }),
  );
}

/** The phone's own services, such as the camera, are not in the web build, so this misses them. */
export async function checkStartUp(): Promise<string[]> {
  const files = await withWebBuild(async (newPage) => filesRunAtStart(await newPage()));
  // Were the files ever named another way, none of the deferred ones would be recognised.
  if (!files.includes(UNLOCK_SCREEN)) return [`The start-up trace lacks ${UNLOCK_SCREEN}.`];

  const early = DEFERRED.flatMap((part) => files.find((file) => part.test(file)) ?? []);
  return early.map((file) => `${file} runs before the Unlock screen.`);
}
