import { randomItems } from './randomItems';

it('throws away a draw that would favour the start of the pool', () => {
  const draws = [2 ** 32 - 1, 2];
  const crypto = { randomBytes: () => new Uint8Array(Uint32Array.of(draws.shift()).buffer) };
  expect(randomItems(crypto, ['a', 'b', 'c'], 1)).toEqual(['c']);
});
