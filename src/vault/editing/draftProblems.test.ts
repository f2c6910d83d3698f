import { draftOf } from './draft';
import { labelProblem, problemsOf } from './draftProblems';
import { makeEntry, makeField } from '../../../test/entries';
import { CATEGORIES } from '../model/entry';

const problemsWith = (overrides) => problemsOf(draftOf(makeEntry(overrides)));
const fields = (count, value) => Array.from({ length: count }, () => makeField({ value }));

function fieldProblem(overrides, category = 'other') {
  const field = makeField(overrides);
  return problemsWith({ category, fields: [field] })?.fields[field.id];
}

it('finds nothing wrong at the limits', () => {
  expect(problemsWith({ title: '🔑'.repeat(100), fields: fields(100, 'x') })).toBeNull();
});

it.each([
  ['titleMissing', '  '],
  ['titleTooLong', 'x'.repeat(101)],
])('reports %s', (problem, title) => {
  expect(problemsWith({ title }).title).toBe(problem);
});

it.each([
  ['labelMissing', ''],
  ['labelTooLong', 'x'.repeat(41)],
])('reports %s', (problem, label) => {
  expect(labelProblem(label)).toBe(problem);
});

it('reports a value over 10,000 characters', () => {
  expect(fieldProblem({ value: 'x'.repeat(10_001) })).toBe('valueTooLong');
});

it.each([
  ['2031-02-30', 'idDocument', 'dateInvalid'],
  ['03/04/85', 'idDocument', 'yearTooShort'],
  ['03/04/2031', 'idDocument', 'dateAmbiguous'],
  ['soon', 'card', 'monthInvalid'],
])('reports the expiry "%s" of a %s as %s', (value, category, problem) => {
  expect(fieldProblem({ kind: 'date', role: 'expiry', value }, category)).toBe(problem);
});

it.each(CATEGORIES)('takes an expiry of 08/29 in the category %s', (category) => {
  expect(fieldProblem({ kind: 'date', role: 'expiry', value: '08/29' }, category)).toBeUndefined();
});

it('wants a day, a month and a year for a birth', () => {
  expect(fieldProblem({ kind: 'date', role: 'birthDate', value: '04/03' })).toBe('dateInvalid');
});

it('reports a 101st field', () => {
  expect(problemsWith({ fields: fields(101, 'x') }).entry).toBe('tooManyFields');
});

it('reports an entry that would be too large to sync', () => {
  expect(problemsWith({ fields: fields(9, '鍵'.repeat(10_000)) }).entry).toBe('entryTooLarge');
});
