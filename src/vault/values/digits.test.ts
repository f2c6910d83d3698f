import { toAsciiDigits } from './digits';

it.each([
  ['Arabic-Indic', '٠١٢٣٤٥٦٧٨٩'],
  ['Persian', '۰۱۲۳۴۵۶۷۸۹'],
  ['full-width', '０１２３４５６７８９'],
])('turns %s digits into ASCII', (_name, digits) => {
  expect(toAsciiDigits(digits)).toBe('0123456789');
});

it('leaves all else as typed', () => {
  expect(toAsciiDigits(' رمز ٠٠4٢ Ａ² ')).toBe(' رمز 0042 Ａ² ');
});
