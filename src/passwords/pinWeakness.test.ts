import { pinWeakness } from './pinWeakness';

describe.each([
  ['repeat', ['0000', '2525', '1122', '7000', '4884', '408408', '777000']],
  ['run', ['1234', '4321', '7890', '1357', '987654', '١٢٣٤']],
  ['keypad', ['2580', '0852', '1478', '1254', '7931', '159357', '147258369']],
  ['year', ['1985', '2031']],
  ['date', ['240885', '850824', '081985', '24081985', '19850824', '2481985']],
  ['common', ['5683', '1590', '1235', '1004']],
  ['dayAndMonth', ['2412', '0731']],
  [null, ['4827', '739184', '60482917', '', '12A4']],
])('gives the reason %s', (reason, pins) => {
  it.each(pins)('for %j', (pin) => {
    expect(pinWeakness(pin)).toBe(reason);
  });
});

it('leaves over four in five of the four-digit PINs to choose from', () => {
  const all = Array.from({ length: 10_000 }, (_, pin) => String(pin).padStart(4, '0'));
  expect(all.filter((pin) => !pinWeakness(pin)).length).toBeGreaterThan(8000);
});
