import { expect, type Page, test } from '@playwright/test';

import { openPage } from './sandboxPages';

const STAMP = 'For Hotel Aurora, 8 January 2027';

async function plainPicture(page: Page, color: string, width = 2400, height = 1800) {
  const address = await page.evaluate(
    ({ color, ...size }) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = Object.assign(canvas.getContext('2d'), { fillStyle: color });
      context.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { color, width, height },
  );
  return Buffer.from(address.split(',')[1], 'base64');
}

async function stamp(page: Page, jpeg: Buffer, text = STAMP) {
  const { hears, post, told } = await openPage(page, 'stamp', jpeg, 'image/jpeg');
  await hears({ type: 'opened' });
  await post({ type: 'flatten', stamp: { text, direction: 'ltr' } });
  await hears({ type: 'flattened' });
  return Buffer.from(told.at(-1).base64, 'base64');
}

/** The size, and the least spread of brightness in any cell of a grid of four by four. */
function inspect(page: Page, jpeg: Buffer) {
  return page.evaluate(async (base64) => {
    const picture = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await picture.decode();
    const { width, height } = picture;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(picture, 0, 0);

    const spreads = Array.from({ length: 16 }, (_, cell) => {
      const [x, y] = [((cell % 4) * width) / 4, (Math.floor(cell / 4) * height) / 4];
      const { data } = context.getImageData(x, y, width / 4, height / 4);
      const greens = data.filter((_, index) => index % 4 === 1).sort();
      return greens.at(-1) - greens[0];
    });
    return { width, height, leastSpread: Math.min(...spreads) };
  }, jpeg.toString('base64'));
}

for (const color of ['white', 'black', 'darkred']) {
  test(`leaves no part of a ${color} picture without the stamp`, async ({ page }) => {
    const copy = await stamp(page, await plainPicture(page, color));

    expect((await inspect(page, copy)).leastSpread).toBeGreaterThan(60);
  });
}

const TEXTS = {
  markup: '</script><img src=x onerror=alert(1)> "&\'',
  'Arabic and emoji': 'فندق الشفق 🏨',
  'one long word': 'W'.repeat(100),
};
for (const [kind, text] of Object.entries(TEXTS)) {
  test(`draws ${kind} as text`, async ({ page }) => {
    const copy = await stamp(page, await plainPicture(page, 'white'), text);

    expect((await inspect(page, copy)).leastSpread).toBeGreaterThan(60);
    await expect(page.locator('img')).toHaveCount(0);
  });
}

test("keeps a photo's resolution", async ({ page }) => {
  const copy = await stamp(page, await plainPicture(page, 'white', 2400, 1800));

  expect(await inspect(page, copy)).toMatchObject({ width: 2400, height: 1800 });
});

test('shrinks a picture that is larger than an iPhone can draw', async ({ page }) => {
  const copy = await stamp(page, await plainPicture(page, 'white', 8192, 1024));

  expect(await inspect(page, copy)).toMatchObject({ width: 4096, height: 512 });
});

test('carries over nothing but pixels, such as a clean thumbnail', async ({ page }) => {
  const jpeg = await plainPicture(page, 'white');
  const exif = Buffer.from('\xff\xe1\x00\x11Exif\0\0thumbnail', 'latin1');

  const copy = await stamp(page, Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]));

  expect(copy.includes('thumbnail')).toBe(false);
});

test('says so when the file is no picture', async ({ page }) => {
  const { hears } = await openPage(page, 'stamp', Buffer.alloc(90), 'image/jpeg');

  await hears({ type: 'undecodable' });
});
