import { listLibraries } from './libraries';

const find = (name, path) => listLibraries([path]).find((library) => library.name === name);
const textOf = (name, path) => find(name, path).texts.join('\n');

it("gives a font's own licence as well as its packager's", () => {
  const font = '@expo-google-fonts/archivo';
  expect(textOf(font, `/node_modules/${font}/index.js`)).toMatch(
    /Expo[^]*The Archivo Project Authors[^]*SIL OPEN FONT LICENSE/,
  );
});

it('credits a file to the innermost package that holds it', () => {
  const path = '/node_modules/react-native/node_modules/semver/index.js';
  const names = listLibraries([path]).map(({ name }) => name);
  expect(names).toContain('semver');
  expect(names).not.toContain('react-native');
});

it('gives the notice and the standard text for a package with no licence file', () => {
  const text = textOf('expo-router', '/node_modules/expo-router/entry.js');
  expect(text).toMatch(/650 Industries[^]*Permission is hereby granted/);
  expect(text).not.toContain('<year>');
});

it('lists the native libraries that a package brings', () => {
  expect(textOf('OpenSSL', 'node_modules/react-native-quick-crypto')).toContain('Apache License');
});

it('lists pdf.js, which no source map names', () => {
  expect(find('pdfjs-dist', '/index.ts')).toMatchObject({ licence: 'Apache-2.0' });
});

it('finds no text for a package with neither a licence file nor a known notice', () => {
  expect(find('metro', '/node_modules/metro/src/index.js').texts).toEqual([]);
});
