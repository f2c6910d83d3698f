import { tour } from './tour';
import { MAX_FILE_BYTES } from '../../src/vault/model/limits';
import { makePhoto, pickWith } from '../browser/photos';

const pdf = (name, size) => ({ name, mimeType: 'application/pdf', buffer: Buffer.alloc(size) });

tour('camera', async ({ page, openDemo, openEntry, see, tap, shot }) => {
  await openDemo();
  await openEntry('Residence permit');
  await shot('invitation');
  await tap('files.add');
  await shot('sources');
  await tap('files.fromCamera');
  await shot('front');
  await tap('camera.page');
  await shot('page');
  await tap('camera.card');
  await tap('camera.shoot');
  await see('camera.use');
  await shot('check');

  await tap('camera.use');
  await page.getByTitle('Click to turn the card over').click();
  await shot('back');
  await tap('camera.shoot');
  await tap('camera.use');
  await see('common.add');
  await shot('both-sides');
});

tour('files', async (user) => {
  const { page, t, openDemo, openEntry, openTab, see, tap, shot } = user;
  await openDemo();
  await openEntry('Bike lock');
  await tap('entry.edit');
  await tap('files.add');
  await pickWith(user, 'files.fromFiles', pdf('Survey.pdf', MAX_FILE_BYTES + 1));
  await page.getByRole('alert').waitFor();
  await shot('too-large');
  await pickWith(user, 'files.fromFiles', pdf('Receipt and guarantee, March 2026.pdf', 2_400_000));
  await see('files.fileRemains');
  await shot('original');
  await tap('common.done');

  await tap('files.add');
  await pickWith(user, 'files.fromPhotos', Array(5).fill(await makePhoto(page)));
  await tap('common.done');
  await shot('editor');
  await tap('common.save');
  await see('files.showAll', { number: 6 });
  await shot('many');

  await user.holdFile(t('fileLabels.photo', { number: 1 }));
  await shot('options');
  await tap('files.rename');
  await shot('rename');
  await tap('common.cancel');

  await tap('common.back');
  await openTab('tabs.settings');
  await tap('files.title');
  await shot('storage');
});
