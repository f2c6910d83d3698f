import { generatorModeFor, generatorOfferFor } from './generatorOffer';
import { makeField, roleField } from '../../../test/entries';

it.each([
  'securityCode',
  'cardNumber',
  'puk',
  'documentNumber',
  'seedPhrase',
  'recoveryCodes',
  'note',
])('offers no generator for a %s', (role) => {
  expect(generatorOfferFor(roleField(role, ''))).toBe('none');
});

it.each([
  ['pin', 'pin'],
  ['doorCode', 'pin'],
  ['answer', 'words'],
  ['passphrase', 'words'],
  ['wifiPassword', 'characters'],
])('opens a %s in the mode %s', (role, mode) => {
  expect(generatorModeFor(roleField(role, ''))).toBe(mode);
});

it.each([
  ['password', 'button'],
  ['text', 'menu'],
  ['multiline', 'none'],
])("offers it to a %s field of the user's own as: %s", (kind, offer) => {
  expect(generatorOfferFor(makeField({ kind }))).toBe(offer);
});
