import {
  codeLinesOf,
  codesOf,
  leftOutLinesToggling,
  settledAs,
  splitChoicesOf,
} from './codeSplits';
import { remainingCodes, withCodeUsed } from './recoveryCodes';
import { makeField } from '../../../test/entries';
import { withoutStrayTicks } from '../merge/marks';

const EIGHT = Array.from({ length: 8 }, (_, index) => `345${index} 789${index}`);
const TWO_COLUMNS = EIGHT.map((code, index) => code + (index % 2 ? '\n' : ' ')).join('');

it.each([
  ['twoGroups', TWO_COLUMNS, EIGHT],
  ['twoGroups', '4410 2873 9051 6624 0387 1195', ['4410 2873', '9051 6624', '0387 1195']],
  ['twoGroups', '1. 4410 2873 2. 9051 6624 0387', ['4410 2873', '9051 6624', '0387']],
  ['threeGroups', '123 456 789 905 133 776', ['123 456 789', '905 133 776']],
  ['group', '- 4410 2873,9051', ['4410', '2873', '9051']],
  ['line', '1. orbit lemon\r\n\r\n2) kite harbour ', ['orbit lemon', 'kite harbour']],
  ['whole', '7KQ2-WQHX\nR4T8-J6D3', ['7KQ2-WQHX R4T8-J6D3']],
])('splits by %s: %j', (codeSplit, value, codes) => {
  expect(codesOf({ value, codeSplit })).toEqual(codes);
});

it('guesses when the split is one that it does not know', () => {
  expect(codesOf({ value: 'Codes\n004256\n905133', codeSplit: 'spiral' })).toEqual([
    '004256',
    '905133',
  ]);
});

it('offers each different result once', () => {
  expect(splitChoicesOf({ value: TWO_COLUMNS })).toEqual([
    { split: 'line', isCurrent: true },
    { split: 'group', isCurrent: false },
    { split: 'twoGroups', isCurrent: false },
    { split: 'whole', isCurrent: false },
  ]);
});

it('offers the way back to its guess', () => {
  expect(splitChoicesOf({ value: 'Codes\n004256\n905133', codeSplit: 'line' })).toContainEqual({
    split: undefined,
    isCurrent: false,
  });
});

it('keeps the sentences around the codes out of a chosen split', () => {
  const block = { value: `Backup codes for Tom\n${TWO_COLUMNS}Use each code once` };

  expect(codesOf({ ...block, ...settledAs(block, 'twoGroups') })).toEqual(EIGHT);
});

describe('leaving a line out', () => {
  it('leaves the real codes', () => {
    const value = 'user: jsmith84\nk3vq8mzt\n7d2cx9fa';
    const [first] = codeLinesOf({ value });
    const leftOutLines = leftOutLinesToggling({ value }, first.text);

    expect(codesOf({ value, leftOutLines })).toEqual(['k3vq8mzt', '7d2cx9fa']);
  });

  it('leaves no trace once it is undone', () => {
    expect(leftOutLinesToggling({ value: 'a\nb', leftOutLines: 'a' }, 'a')).toBeUndefined();
  });
});

describe('a tick', () => {
  const field = makeField({
    value: TWO_COLUMNS,
    codeSplit: 'twoGroups',
    usedCodes: ['3450 7890 3451 7891'],
  });

  it('on a line still covers its codes once they are parted', () => {
    expect(remainingCodes(field)).toEqual(EIGHT.slice(2));
  });

  it('on a line can then be taken off one of its codes', () => {
    expect(withCodeUsed(field, '3451 7891', false).usedCodes).toEqual(['3450 7890']);
  });

  it('on a code still covers its line once that is joined', () => {
    const joined = { ...field, codeSplit: 'line', usedCodes: ['3450 7890'] };

    expect(remainingCodes(joined)).not.toContain('3450 7890 3451 7891');
  });

  it('on a key over two lines is not dropped as a stray', () => {
    const key = makeField({ value: '7KQ2\nR4T8', codeSplit: 'whole', usedCodes: ['7KQ2 R4T8'] });

    expect(remainingCodes(withoutStrayTicks(key))).toEqual([]);
  });
});
