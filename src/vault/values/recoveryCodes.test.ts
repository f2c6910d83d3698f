import fc from 'fast-check';

import { splitCodes } from './guessCodes';
import { codeSupplyOf, remainingCodes, withCodeUsed } from './recoveryCodes';
import { anyText } from '../../../test/arbitraries';
import { makeField } from '../../../test/entries';
import { propertyRuns } from '../../../test/propertyRuns';

const numbered = (codes) => codes.map((code, index) => `${index + 1}. ${code}`);
const lines = (prefix) => (codes) =>
  codes.map((code, index) => prefix.replace('N', index + 1) + code).join('\n');
const columns = (gap, [a, b, c, d]) => `${a}${gap}${b}\n${c}${gap}${d}`;

const LAYOUTS = {
  'one a line': lines(''),
  'with CRLF and empty lines': (codes) => `\r\n ${codes.join(' \r\n\r\n')}\r\n`,
  'numbered with dots': lines('N. '),
  'numbered with brackets': lines('(N) '),
  'numbered with no mark': lines('N '),
  'numbered on one line': (codes) => numbered(codes).join(' '),
  labelled: lines('Code N: '),
  'with bullets': lines('• '),
  'with dashes': lines('- '),
  'with checkboxes': lines('- [ ] '),
  'separated by commas': (codes) => `${codes.join(', ')}.`,
  'as JSON': (codes) => JSON.stringify(codes),
  'in two columns': (codes) => columns('    ', codes),
  'in two numbered columns': (codes) => columns('\t', numbered(codes)),
  'between a heading and a footer': (codes) =>
    `Recovery\n1Password\n2FA codes for ada1985\n${codes.join('\n')}\nMade at 09:41:07\n2027-01-07`,
};

describe.each([
  [['0042 5678', '9051 3377', '6120 8845', '7734 0219']],
  [['123 456 789', '905 133 776', '612 088 457', '773 402 190']],
  [['004256', '905133', '612088', '773402']],
  [['3f9a1-c07be', 'deafb-eefca', '90513-37761', 'b4e02-7d1aa']],
  [['k3vq 8mzt', 'wqhx ptnr', '7d2c x9fa', 'm5rb 0jye']],
  [['7KQ2M9X', 'WQHXPTN', 'R4T8B2C', 'J6D3F5V']],
  [['١٢٣٤ ٥٦٧٨', '٩٠٥١ ٣٣٧٧', '٦١٢٠ ٨٨٤٥', '٧٧٣٤ ٠٢١٩']],
])('%j', (codes) => {
  it.each(Object.entries(LAYOUTS))('are found %s', (_name, layOut) => {
    expect(splitCodes(layOut(codes))).toEqual(codes);
  });
});

describe('blocks in the shape that services give them', () => {
  it('reads two columns with a spent code, an address and a date, as from Google', () => {
    const text = [
      'SAVE YOUR BACKUP CODES',
      'For 2-Step Verification. Store them where you can find them.',
      ' 1. 0042 5678\t\t 3. ALREADY USED',
      ' 2. 9051 3377\t\t10. 7734 0219',
      '(ada1985@example.com)',
      '* Get more at https://example.com/2sv',
      '* Generated on: Jan 7, 2027.',
    ].join('\r\n');
    expect(splitCodes(text)).toEqual(['0042 5678', '9051 3377', '7734 0219']);
  });

  it('reads dashed codes whose line breaks became spaces, as from GitHub', () => {
    expect(splitCodes('3f9a1-c07be deafb-eefca b4e02-7d1aa')).toEqual([
      '3f9a1-c07be',
      'deafb-eefca',
      'b4e02-7d1aa',
    ]);
  });

  it('finds one code in a sentence, as from Microsoft', () => {
    const code = '7KQ2M-WQHXP-R4T8B-J6D3F-9ZC5V';
    expect(splitCodes(`Recovery code for ada1985\nYour new code is ${code}.`)).toEqual([code]);
  });

  it('keeps a code that happens to have no digit, as from Dropbox', () => {
    expect(splitCodes('Your recovery codes\n1. k3vq8mzt\n2. wqhxptnr')).toEqual([
      'k3vq8mzt',
      'wqhxptnr',
    ]);
  });

  it('leaves out the codes marked as used, as from Discord', () => {
    const text =
      'Codes for ada1985@example.com. Keep them safe!\n\n* k3vq-8mzt \n* 7d2c-x9fa (used)\n* m5rb-0jye';
    expect(splitCodes(text)).toEqual(['k3vq-8mzt', 'm5rb-0jye']);
  });

  it('parts ten codes in columns with only a space between, as from Facebook', () => {
    const codes = Array.from({ length: 10 }, (_, index) => `123${index} 567${index}`);
    const text = codes.map((code, index) => code + (index % 2 ? '\n' : ' ')).join('');
    expect(splitCodes(`FACEBOOK\nYou have 10 codes left\n${text}`)).toEqual(codes);
  });

  it('keeps a long key whole, as from Apple', () => {
    const key = '7KQ2-WQHX-R4T8-J6D3-9ZC5-M2NB-X8LA';
    expect(splitCodes(`Recovery Key\nada1985@example.com\n${key}\nIt has 28 characters.`)).toEqual([
      key,
    ]);
  });

  it('tells hex codes from a heading of their length, as from Proton', () => {
    expect(splitCodes('RECOVERY\n3f9a1c07\ndeafbeef\n90513377')).toEqual([
      '3f9a1c07',
      'deafbeef',
      '90513377',
    ]);
  });
});

it.each([
  '7KQ2 WQHX R4T8 J6D3 9ZC5 M2NB',
  '1234 5678 9012 3456',
  '1234\u00a05678',
  'wqhx-ptnr-kvzm-bjye',
])('keeps the single code %j whole', (code) => {
  expect(splitCodes(code)).toEqual([code]);
});

it.each([
  ['of different lengths', ['k3vq8m', '9051337761', 'x-7d2c-9']],
  ['that are short', ['0042', '9051', '6120']],
  ['without any digit', ['wqhx-ptnr', 'kvzm-bjye']],
])('finds codes %s', (_name, codes) => {
  expect(splitCodes(`My bank codes\n${codes.join('\n')}`)).toEqual(codes);
});

it('keeps a code that has a remark after it', () => {
  expect(splitCodes('004256\n905133 (for the laptop)')).toEqual(['004256', '905133']);
});

it('finds several codes in a sentence', () => {
  expect(splitCodes('Use 0042 5678 or 9051 3377')).toEqual(['0042 5678', '9051 3377']);
});

it('lists a code once when it was pasted twice', () => {
  expect(splitCodes('004256\n905133\n004256')).toEqual(['004256', '905133']);
});

it.each([
  '',
  ' \n',
  'Ask Ada for the codes',
  'الرموز في الخزنة',
  '1. orbit\n2. lemon\n3. kite\n4. harbour',
])('finds no code in %j', (text) => {
  expect(splitCodes(text)).toEqual([]);
});

it('answers any text with codes that are in it', () => {
  const scrap = fc.constantFrom(
    '1234',
    '5678 ',
    'k3vq8m',
    'wqhx',
    '1. ',
    ' ',
    '  ',
    '\n',
    '-',
    ',',
    '(used)',
  );
  const anyPaste = fc
    .array(fc.oneof(scrap, scrap, anyText), { maxLength: 40, size: 'max' })
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(anyPaste, (text) =>
      splitCodes(text).every((code) => code !== '' && text.includes(code)),
    ),
    propertyRuns(500),
  );
});

describe('ticking', () => {
  const field = makeField({ value: '1. 004256\n2. 905133\n3. 612088', usedCodes: ['905133'] });

  it('leaves the unticked codes in order', () => {
    expect(remainingCodes(field)).toEqual(['004256', '612088']);
  });

  it('changes nothing but the ticks', () => {
    expect(withCodeUsed(field, '004256', true)).toEqual({
      ...field,
      usedCodes: ['905133', '004256'],
    });
  });

  it('ticks a code only once', () => {
    expect(withCodeUsed(field, '905133', true)).toEqual(field);
  });

  it('brings an unticked code back', () => {
    expect(remainingCodes(withCodeUsed(field, '905133', false))).toHaveLength(3);
  });

  it('ignores ticks left from an earlier set of codes', () => {
    expect(remainingCodes({ ...field, value: '773402' })).toEqual(['773402']);
  });
});

it('does not take the dash that a code begins with for a bullet', () => {
  expect(splitCodes('-Ab3dE9fGh\nZt5Rw8uVbQ')).not.toContain('Ab3dE9fGh');
});

it.each([
  [3, 10, 'enough'],
  [2, 10, 'runningOut'],
  [1, 2, 'runningOut'],
  [0, 10, 'allUsed'],
  [2, 2, 'enough'],
  [1, 1, 'enough'],
])('rates %i codes left of %i as %s', (remaining, total, status) => {
  const codes = Array.from({ length: total }, (_, index) => `4829105${index}`);
  const field = makeField({ value: codes.join('\n'), usedCodes: codes.slice(remaining) });

  expect(codeSupplyOf(field)).toEqual({ status, remaining, total });
});

it('takes the identifier above a recovery key for no code', () => {
  const key = '204522-387013-660418-029954-517286-443091-271865-598731';
  const text = `Identifier:\n\t1A2B61C2-7B04-4E5D-9A18-C60D27E4B5F1\nRecovery key:\n\t${key}`;
  expect(splitCodes(text)).toEqual([key]);
});
