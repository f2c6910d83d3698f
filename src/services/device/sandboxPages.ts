import { Asset } from 'expo-asset';

import type { PageName } from '../sandbox';

/** Where a page can be read. `scripts/write-pages.ts` makes these files whenever Metro starts. */
export async function locatePage(name: PageName): Promise<string> {
  const pages = {
    pdf: require('../../../assets/pages/pdf.html'),
    stamp: require('../../../assets/pages/stamp.html'),
  };
  // A release downloads nothing. On Android, this copies the asset out of the app's package.
  const { localUri, uri } = await Asset.fromModule(pages[name]).downloadAsync();
  return localUri ?? uri;
}
