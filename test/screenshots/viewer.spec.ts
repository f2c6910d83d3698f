import { tour } from './tour';
import { protectedPdf } from '../browser/pdfs';

const FILES = {
  text: {
    name: 'Recovery codes for the family mailbox, printed in March.html',
    mimeType: 'text/html',
    buffer: Buffer.from(`<h1>Recovery codes</h1>\n${'<li>4410 2873 9051 6624</li>\n'.repeat(200)}`),
  },
  other: { name: 'Keys.zip', mimeType: 'application/zip', buffer: Buffer.alloc(90_000) },
  undecodable: { name: 'Scan.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(900) },
  password: {
    name: 'Statement.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(protectedPdf('19840612')),
  },
};

/** Runs in the page. */
async function loseStoredFiles() {
  await (await navigator.storage.getDirectory()).removeEntry('files', { recursive: true });
}

tour('viewer', async ({ page, openDemo, openEntry, see, tap, type, unlock, shot }) => {
  await openDemo();
  await openEntry('Passport');
  await tap('files.open', { label: 'Photo page' });
  await shot('picture');
  await tap('send.title');
  await type('send.recipient', 'Hotel Aurora');
  await shot('stamp');
  await tap('common.back');

  await tap('viewer.next');
  await see('viewer.pdf.page', { number: 1, total: 2 });
  await shot('pdf');
  await tap('send.title');
  await shot('send');
  await tap('common.close');

  await tap('viewer.previous');
  await tap('handOver.title');
  await shot('handed-over');
  await tap('common.close');

  await page.evaluate(loseStoredFiles);
  await unlock();
  await openEntry('Passport');
  await tap('files.open', { label: 'Visa' });
  await see('viewer.problems.damaged.title');
  await shot('damaged');
});

tour('documents', async ({ page, openDemo, openEntry, see, tap, type, shot }) => {
  await openDemo();
  await openEntry('Passport');
  for (const file of Object.values(FILES)) {
    await tap('files.add');
    const choosing = page.waitForEvent('filechooser');
    await tap('files.fromFiles');
    await (await choosing).setFiles(file);
    await tap('common.done');
  }

  await tap('files.open', { label: 'Visa' });
  for (const name of Object.keys(FILES)) {
    await tap('viewer.next');
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await shot(name);
  }
  await tap('import.open');
  await see('viewer.pdf.wrongPassword');
  await shot('wrong-password');
  await tap('common.close');

  await page.route(/(pdf|stamp)\.html/, (route) => route.abort());
  await tap('files.open', { label: 'Visa' });
  await see('common.retry');
  await shot('failed');
  await tap('viewer.previous');
  await tap('send.title');
  await type('send.recipient', 'Hotel Aurora '.repeat(8));
  await shot('stamp-failed');
});
