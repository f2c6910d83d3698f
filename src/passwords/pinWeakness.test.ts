import { pinWeakness } from './pinWeakness';

describe.each([
  ['repeat', ['0000', '2525', '1122', '7000', '4884', '408408', '777000']],
  ['run', ['1234', '4321', '7890', '1357', '987654', '١٢٣٤']],
  ['keypad', ['2580', '0852', '1478', '1254', '7931', '159357', '147258369']],
  ['year', ['1985', '2031']],
  ['date', ['2412', '0731', '240885', '850824', '081985', '24081985', '19850824', '2481985']],
  ['common', ['5683', '1590', '1235']],
  [null, ['4827', '739184', '60482917', '', '12A4']],
])('gives the reason %s', (reason, pins) => {
  it.each(pins)('for %j', (pin) => {
    expect(pinWeakness(pin)).toBe(reason);
  });
});

it('misses none of the PINs that studies found most often', () => {
  const favourites = `1234 0000 2580 1111 5555 5683 0852 2222 1212 1998 6969 1379 1997 2468 9999 7777
    1996 2011 3333 1999 8888 1995 2525 1590 1235 1994 4444 1004 2000 6666 1122 1313 4321 2001 1010`;
  expect(favourites.split(/\s+/).filter((pin) => !pinWeakness(pin))).toEqual([]);
});

it('leaves over four in five of the four-digit PINs to choose from', () => {
  const all = Array.from({ length: 10_000 }, (_, pin) => String(pin).padStart(4, '0'));
  expect(all.filter((pin) => !pinWeakness(pin)).length).toBeGreaterThan(8000);
});
