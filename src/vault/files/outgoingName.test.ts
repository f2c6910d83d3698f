import fc from 'fast-check';

import { outgoingName } from './outgoingName';
import { propertyRuns } from '../../../test/propertyRuns';

it.each([
  ['Front', 'IMG_1.jpeg', 'image/jpeg', 'Front.jpg'],
  ['Scan.PNG', 'Scan.PNG', 'image/jpeg', 'Scan.jpg'],
  ['Visa 1.2027', 'visa.pdf', 'application/pdf', 'Visa 1.2027.pdf'],
  ['Keys', 'home.kdbx', 'application/octet-stream', 'Keys.kdbx'],
  ['Codes', 'codes', 'text/plain', 'Codes.txt'],
  ['جواز السفر', 'a.jpg', 'image/jpeg', 'جواز السفر.jpg'],
  ['../../SQLite/vault.db', 'a.jpg', 'image/jpeg', 'SQLite vault.db.jpg'],
  ['50% [off]? #1', 'a.jpg', 'image/jpeg', '50 off 1.jpg'],
  ['..', '..', '', 'file'],
])('names %p, added as %p of type %p, %p', (label, name, type, expected) => {
  expect(outgoingName(label, { name, type })).toBe(expected);
});

it('fits a file system even in the widest letters', () => {
  const name = outgoingName('𠮷'.repeat(200), { name: 'a.abcdefghijkl', type: '' });

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});

it('never gives a path, a hidden file or a sign that a URI reserves', () => {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }));

  fc.assert(
    fc.property(anyText, anyText, anyText, (label, name, type) => {
      expect(outgoingName(label, { name, type })).toMatch(/^(?!\.)[^\p{C}/\\:*?"<>|%#[\]^`{}]+$/u);
    }),
    propertyRuns(500),
  );
});
