import { formatCode, newLinkCode, parseCode } from './codes';
import { nodeCrypto } from '../../test/phone/crypto';

const CODE = '0011ABCDEFGHJKMNPQRSTVWX';

it('reads back a code as it is shown', () => {
  const code = newLinkCode(nodeCrypto);

  expect(parseCode(formatCode(code))).toBe(code);
});

it('shows six groups of four', () => {
  expect(formatCode(CODE)).toBe('0011-ABCD-EFGH\nJKMN-PQRS-TVWX');
});

it.each([
  ['lower case', '0011abcdefghjkmnpqrstvwx'],
  ['dashes of any length', '0011-ABCD–EFGH—JKMN-PQRS-TVWX'],
  ['spaces', ' 0011 ABCD EFGH JKMN PQRS TVWX\n'],
  ['O for 0, and I or L for 1', 'OoIlABCDEFGHJKMNPQRSTVWX'],
  ['Arabic-Indic digits', '٠٠١١ABCDEFGHJKMNPQRSTVWX'],
])('forgives %s', (_, typed) => {
  expect(parseCode(typed)).toBe(CODE);
});

it.each(['', CODE.slice(1), `${CODE}0`, CODE.replace('X', 'U'), 'WIFI:S:Home;P:secret;;'])(
  'refuses "%s"',
  (typed) => {
    expect(parseCode(typed)).toBeNull();
  },
);
