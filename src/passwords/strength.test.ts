import { strengthOf } from './strength';

it.each([
  ['80417295', 10],
  ['٨٠٤١٧٢٩٥', 10],
  ['kwzqhtpv', 26],
  ['KWZQHTPV', 26],
  ['kwzqHTPV', 52],
  ['kwzqHT47', 62],
  ['kw zHT47', 95],
  ['kw#zHT47', 95],
  ['жщфїкяцб', 30],
  ['жщфїКЯЦБ', 60],
  ['ضقغخسلنك', 30],
  ['kwzqłźpv', 56],
  ['🔑🌵🚲🎻🐙🧭🍋🪁', 33],
])('counts %j as eight characters from a pool of %i', (value, pool) => {
  expect(strengthOf(value).bits).toBeCloseTo(8 * Math.log2(pool));
});

it.each([
  [15, 'weak'],
  [16, 'fair'],
  [24, 'fair'],
  [25, 'strong'],
])('rates %i random digits %s', (length, rating) => {
  expect(strengthOf('8041729563301874462950817'.slice(0, length)).rating).toBe(rating);
});

it('gives an empty value no bits', () => {
  expect(strengthOf('')).toEqual({ bits: 0, rating: 'weak', isCommon: false });
});

it('rates composed and decomposed accents alike', () => {
  expect(strengthOf('pão e café'.normalize('NFD'))).toEqual(strengthOf('pão e café'));
});

it.each([
  'password123',
  'PassWord123',
  'a'.repeat(40),
  '🔑'.repeat(20),
  '0123456789',
  '9876543210',
  '12345678901234567890123456',
  '٠١٢٣٤٥٦٧٨٩',
  'abcdefghijkl',
  'LKJIHGFEDCBA',
  'qwertyuiop',
  'poiuytrewq',
  'qwertyuiopasdfghjkl',
  'йцукенгшщзхї',
])('rates the common value %j weak', (value) => {
  expect(strengthOf(value)).toMatchObject({ rating: 'weak', isCommon: true });
});

it.each(['abcdefghijkz', 'aaaaaaaaaaaaaab', '🔑🔑🔑a', 'password123 on a kite'])(
  'does not call %j common',
  (value) => {
    expect(strengthOf(value).isCommon).toBe(false);
  },
);
