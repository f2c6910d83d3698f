import type { Page } from '@playwright/test';

/** An EXIF segment whose one tag says to turn the picture a quarter clockwise. A note follows. */
function exifSegment(note: string) {
  const tags = Buffer.from('4d4d002a00000008000101120003000000010006000000000000', 'hex');
  const body = Buffer.concat([Buffer.from('Exif\0\0'), tags, Buffer.from(note)]);
  return Buffer.concat([Buffer.of(0xff, 0xe1, 0, body.length + 2), body]);
}

/** A letter as a phone photographs it: 4000 by 3000 and on its side, with the place in its EXIF. */
export async function makePhoto(page: Page, place = '') {
  const url = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d');
    context.setTransform(0, -1, 1, 0, 0, 3000);
    context.fillStyle = '#F4EFE2';
    context.fillRect(0, 0, 3000, 4000);
    context.fillStyle = '#8A2B3A';
    context.fillRect(0, 0, 3000, 1300);
    context.font = 'bold 320px sans-serif';
    context.direction = 'ltr';
    context.fillText('Your PIN is 4821', 200, 2100);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(url.split(',')[1], 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exifSegment(place), jpeg.subarray(2)]);
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}

/** Presses the button with this string key, and picks the files in the dialog that it opens. */
export async function pickWith({ page, tap }, key, files) {
  const opened = page.waitForEvent('filechooser');
  await tap(key);
  await (await opened).setFiles(files);
}
