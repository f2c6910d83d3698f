import { namesBirthDate, namesIssuedCode, namesPin } from './labels';
import { LANGUAGES } from '../i18n/languages';

const labelsOf = (role) => LANGUAGES.map(({ strings }) => strings().roles[role]);

it.each([
  ['pin', namesPin],
  ['pin2', namesPin],
  ['securityCode', namesIssuedCode],
  ['puk', namesIssuedCode],
  ['birthDate', namesBirthDate],
])('knows the label of %s in every language', (role, names) => {
  expect(labelsOf(role).filter((label) => !names(label))).toEqual([]);
});

it.each(['pin', 'pin2', 'doorCode'])('takes no label of %s for an issued code', (role) => {
  expect(labelsOf(role).filter(namesIssuedCode)).toEqual([]);
});

it.each(['Shipping', 'Pinterest ID', 'Spin class'])('sees no PIN in %j', (label) => {
  expect(namesPin(label)).toBe(false);
});
