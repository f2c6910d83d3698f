import initSqlJs from 'sql.js';

import { tour } from './tour';
import { openDemoVault, openPreview } from '../browser/preview';

async function readDatabase() {
  const folder = await navigator.storage.getDirectory();
  const file = await (await folder.getFileHandle('vault.db')).getFile();
  return new Uint8Array(await file.arrayBuffer());
}

async function writeDatabase(content) {
  const folder = await navigator.storage.getDirectory();
  const writer = await (await folder.getFileHandle('vault.db')).createWritable();
  await writer.write(content);
  await writer.close();
}

async function damageOneEntry(page) {
  const { Database } = await initSqlJs();
  const database = new Database(await page.evaluate(readDatabase));
  database.run('UPDATE entries SET ciphertext = zeroblob(64) WHERE rowid = 1');
  await page.evaluate(writeDatabase, database.export());
}

tour('damage', async ({ page, unlock, see, shot, tap }) => {
  await openDemoVault(page);
  await damageOneEntry(page);
  await openPreview(page);
  await unlock();
  await see('list.damaged', { count: 1 });
  await shot('entry');

  await page.evaluate(writeDatabase, (await page.evaluate(readDatabase)).fill(0, 0, 4096));
  await page.evaluate(() => localStorage.removeItem('settings'));
  await openPreview(page);
  await unlock();
  await see('settings.lost');
  await shot('file');
  await tap('repair.action');
  await shot('repair');
  await tap('repair.action');
  await see('repair.doneTitle');
  await shot('repaired');

  await page.evaluate(writeDatabase, 'This is not a database.'.repeat(100));
  await openPreview(page);
  await shot('database');
});
