import { combine, differencesOf } from './combine';
import { makeEntry } from '../../../test/entries';

const card = makeEntry({ title: 'Visa', category: 'card' });

function twinsWith(inOriginal, inCopy) {
  return {
    original: { ...card, ...inOriginal },
    copy: { ...card, title: 'Visa (conflict)', ...inCopy },
  };
}

it('suggests the colour that only one side picked', () => {
  expect(differencesOf(twinsWith({}, { color: 'red' }))).toMatchObject([
    { key: 'color', suggested: 'copy' },
  ]);
});

it("takes the copy's colour when it is chosen", () => {
  const twins = twinsWith({ color: 'teal' }, { color: 'red' });

  expect(combine(twins, new Set(['color'])).color).toBe('red');
});

it("keeps the original's default colour when that is chosen", () => {
  expect(combine(twinsWith({}, { color: 'red' }), new Set()).color).toBeUndefined();
});

describe('an unknown colour in the copy', () => {
  const twins = twinsWith({}, { color: { red: 255 } });

  it('is no difference to choose, since both look the same', () => {
    expect(differencesOf(twins)).toEqual([]);
  });

  it('is carried along', () => {
    expect(combine(twins, new Set()).color).toEqual({ red: 255 });
  });
});
