import { listLicences } from './licences';
import written from '../src/components/about/licences.json';

it('ships the list that `npx tsx scripts/write-licences.ts` would write now', () => {
  expect(written).toEqual(listLicences());
});

it("credits a font's own authors as well as its packager", () => {
  expect(listLicences()).toContainEqual({
    names: '@expo-google-fonts/archivo',
    licence: 'MIT AND OFL-1.1',
    copyright: expect.stringMatching(/Expo\n.*The Archivo Project Authors/),
  });
});
