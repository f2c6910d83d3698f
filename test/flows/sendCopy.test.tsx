import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { formatDate } from '../../src/i18n/formatDates';
import { pictureContent } from '../phone/pictures';
import { doubleTap, tap, type } from '../user';
import { openViewer, pdf, photo } from '../viewing';

const RECIPIENT = 'Who is it for? (optional)';

async function startSending(content = photo()) {
  const { phone } = await openViewer({ Front: content });
  await tap('Send a copy');
  return phone;
}

describe.each([
  ['Front.jpg', photo],
  ['Front.pdf', pdf],
])('sending %s', (name, make) => {
  it('says first that the copy is not encrypted', async () => {
    const phone = await startSending(make());

    expect(screen.getByText(/^The copy is not encrypted/)).toBeVisible();
    expect(phone.files.cache.size).toBe(0);
  });

  it('shares the file as it is, and only once at a double tap', async () => {
    const content = make();
    const phone = await startSending(content);

    await doubleTap('Share or save');

    expect(phone.files.shared).toEqual([
      { name, type: content.type, bytes: Buffer.from(content.bytes) },
    ]);
  });

  it('says so when the disk is full', async () => {
    const phone = await startSending(make());
    phone.faults.fillDisk();

    await tap('Share or save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check that this device has free space/);
  });

  if (Platform.OS === 'android') {
    it('saves it to a folder', async () => {
      const phone = await startSending(make());

      await tap('Save to folder');

      expect(phone.files.saved).toMatchObject([{ name }]);
      expect(screen.getByText('Copy saved')).toBeVisible();
    });
  }
});

describe('the stamp', () => {
  it("is previewed as it is typed, with today's date", async () => {
    const phone = await startSending();
    const today = formatDate(phone.clock.now().toISOString(), 'en');

    await type(RECIPIENT, 'Hotel Aurora');

    const { text } = phone.sandbox.pages.get('stamp').stamp;
    expect(text.replaceAll('\u00A0', ' ')).toBe(`For \u2068Hotel Aurora\u2069, ${today}`);
  });

  it('goes out as a JPEG in place of the picture', async () => {
    const phone = await startSending({ ...photo(), name: 'scan.png', type: 'image/png' });
    await type(RECIPIENT, 'Hotel Aurora');

    await tap('Share or save');

    const [copy] = phone.files.shared;
    expect(copy).toMatchObject({ name: 'Front.jpg', type: 'image/jpeg' });
    expect(copy.bytes.toString()).toMatch(/^stamped: For .Hotel Aurora/);
  });

  it('is never left off when it could not be drawn', async () => {
    const phone = await startSending();
    phone.sandbox.crashesOnFlatten = true;
    await type(RECIPIENT, 'Hotel Aurora');

    await tap('Share or save');
    await tap('Share or save');

    expect(screen.getByText(/^This picture couldn’t be stamped/)).toBeVisible();
    expect(phone.files.shared).toEqual([]);
  });

  it('refuses a name that would not fit', async () => {
    const phone = await startSending();
    await type(RECIPIENT, 'a'.repeat(101));

    await tap('Share or save');

    expect(screen.getByText('Use at most 100 characters.')).toBeVisible();
    expect(phone.files.shared).toEqual([]);
  });

  it('is drawn on a JPEG made from a HEIC photo', async () => {
    const phone = await startSending({ ...pictureContent('a.heic'), type: 'image/heic' });

    expect(phone.sandbox.pages.get('stamp').mediaType).toBe('image/jpeg');
  });
});
