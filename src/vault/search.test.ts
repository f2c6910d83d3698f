import { search } from './search';
import { makeEntry, makeField } from '../../test/entries';

const finds = (query, overrides) => search([makeEntry(overrides)], query).length === 1;
const withField = (field) => ({ fields: [makeField(field)] });

it.each([
  ['lodz', 'Łódź'],
  ['καρτα', 'Κάρτα'],
  ['ΚΩΔΙΚΟΣ', 'Κωδικός'],
  ['strasse', 'Hauptstraße'],
  ['card bank', 'Bank card'],
  ["mum's", 'Mum’s safe'],
  ['  київ ', 'КИЇВ'],
  ['بطاقة', 'بِطَاقَة'],
  ['احمد', 'أحمد'],
  ['اقامة', 'إقامة'],
  ['٤٢', 'Locker 42'],
  ['ｶｰﾄﾞ', 'カード'],
  ['(old)', 'Visa (old)'],
])('"%s" finds the title "%s"', (query, title) => {
  expect(finds(query, { title })).toBe(true);
});

it('needs every word', () => {
  expect(finds('bank pin', { title: 'Bank card' })).toBe(false);
});

it('finds a value that is not hidden', () => {
  expect(finds('kowalska', withField({ value: 'Anna Kowalska', hidden: false }))).toBe(true);
});

it('finds the label of a hidden value', () => {
  expect(finds('puk', withField({ label: 'PUK', hidden: true }))).toBe(true);
});

it('never finds a hidden value', () => {
  expect(finds('4821', withField({ value: '4821', hidden: true }))).toBe(false);
});

it('passes over the label of an empty field', () => {
  expect(finds('puk', withField({ label: 'PUK', value: '' }))).toBe(false);
});
