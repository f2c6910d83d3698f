import { documentFaceOf, mainCodeOf } from './faces';
import { makeEntry, makeField, roleField } from '../../../test/entries';

describe('the main code of a card', () => {
  const handMade = makeField({ kind: 'pin', label: 'PIN', value: '4821' });

  it('can be a hand-made PIN', () => {
    expect(mainCodeOf('card', [handMade])).toBe(handMade);
  });

  it('is the template’s PIN when there are both', () => {
    const pin = roleField('pin', '5590');

    expect(mainCodeOf('card', [handMade, pin])).toBe(pin);
  });

  it.each([
    ['a security code', { kind: 'pin', label: 'CVV', value: '482' }],
    ['words about a PIN', { label: 'PIN hint', value: 'Our first flat' }],
  ])('is never %s', (_name, field) => {
    expect(mainCodeOf('card', [makeField(field)])).toBeUndefined();
  });
});

it('puts a hand-made expiry date on the face of a document', () => {
  const field = makeField({ kind: 'date', label: 'Expiry date', value: '2030-05', hidden: false });

  expect(documentFaceOf(makeEntry({ fields: [field] }), []).validUntil).toBe('2030-05');
});
