import { strFromU8, unzipSync } from 'fflate';

import { ZipError } from './format';
import { listZip, salvageZip } from './listZip';
import { createZipWriter } from './zipWriter';
import { unzip } from '../../../test/zips';

function contentOf(pieces, isWhole = () => true) {
  return async (take) => {
    for (const piece of pieces) await take(Buffer.from(piece));
    return isWhole();
  };
}

async function write(contents) {
  const written = [];
  const zip = createZipWriter(async (bytes) => void written.push(bytes), new Date());
  for (const [name, content] of Object.entries(contents)) await zip.add(name, content);
  await zip.finish();
  return Buffer.concat(written);
}

it('writes what another library reads', async () => {
  const zip = await write({ empty: contentOf([]), 'files/Łódź': contentOf(['one ', 'two']) });

  expect(strFromU8(unzipSync(zip)['files/Łódź'])).toBe('one two');
});

it.each([
  ['the directory', listZip],
  ['the local headers', salvageZip],
])('puts each size and CRC in %s', async (_, list) => {
  const zip = await write({ empty: contentOf([]), text: contentOf(['one ', 'two']) });

  expect(await unzip(zip, list)).toEqual({ empty: '', text: 'one two' });
});

it('writes nothing of content that is not whole', async () => {
  const zip = await write({ broken: contentOf(['half'], () => false) });

  expect(zip).toEqual(await write({}));
});

it('fails when content is whole only the first time', async () => {
  const isWhole = jest.fn(() => false).mockReturnValueOnce(true);

  await expect(write({ text: contentOf(['one'], isWhole) })).rejects.toThrow(ZipError);
});

it('refuses more entries than its end record can count', async () => {
  const contents = Array(65_535).fill(contentOf([]));

  await expect(write(contents)).rejects.toThrow(new ZipError('tooLarge'));
});
