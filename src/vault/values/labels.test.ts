import { namesBirthDate, namesExpiry, namesIssuedCode, namesPin } from './labels';
import { LANGUAGES } from '../../i18n/languages';

const labelsOf = (role) => LANGUAGES.map(({ strings }) => strings().roles[role]);

it.each([
  ['pin', namesPin],
  ['pin2', namesPin],
  ['securityCode', namesIssuedCode],
  ['puk', namesIssuedCode],
  ['expiry', namesExpiry],
  ['birthDate', namesBirthDate],
])('knows the label of %s in every language', (role, names) => {
  expect(labelsOf(role).filter((label) => !names(label))).toEqual([]);
});

it.each(['pin', 'pin2', 'doorCode'])('takes no label of %s for an issued code', (role) => {
  expect(labelsOf(role).filter(namesIssuedCode)).toEqual([]);
});

it.each(['Shipping', 'Pinterest ID', 'Spin class', 'Шопінг', 'Πινακίδα'])(
  'sees no PIN in %j',
  (label) => {
    expect(namesPin(label)).toBe(false);
  },
);

it.each([
  'Türcode',
  'Kartenpin',
  'Code confidentiel',
  'Digicode',
  'Senha do cartão',
  'Número secreto',
  'Codice segreto',
  'Kod do drzwi',
  'ΠΙΝ',
  'ПІН-код',
  'Пінкод',
  'Код домофона',
  'الرمز السري',
  'رقم سري',
  'パスコード',
])('sees a PIN in %j', (label) => {
  expect(namesPin(label)).toBe(true);
});
