import { analyse } from './analyse';
import { countFields } from './findings';
import { makeEntry, pinEntry, roleField } from '../../test/entries';
import { codesEntry, findingsIn, login, NOW, passport } from '../../test/findings';

const LONG_AGO = { valueChangedAt: '2020-01-01T00:00:00.000Z' };

/** An entry that tells when its fields are looked at. */
function watchedEntry() {
  const { fields, ...entry } = login('Bank', 'kwzq');
  const readFields = jest.fn(() => fields);
  return { entry: Object.defineProperty(entry, 'fields', { get: readFields }), readFields };
}

it('says where a finding is', async () => {
  const entry = login('Router', 'kwzq');

  const [{ subject }] = await findingsIn([entry]);

  expect(subject).toMatchObject({
    entryId: entry.id,
    fieldId: entry.fields[0].id,
    title: 'Router',
    label: 'Password',
  });
});

it.each([
  ['password', 'kwzq', [login('A', 'kwzq', LONG_AGO), login('B', 'kwzq')]],
  ['PIN', '123456', [pinEntry('Phone', '123456')]],
  ['recovery code', '4829105', [codesEntry('Mail', { remaining: 1, total: 5 })]],
])('puts no %s in its findings', async (_name, value, entries) => {
  const findings = await findingsIn(entries);

  expect(findings).not.toEqual([]);
  expect(JSON.stringify(findings)).not.toContain(value);
});

it.each([
  ['an empty password', login('Guest', '')],
  ['a deleted entry', { ...login('Gone', 'kwzq'), deleted: true }],
  ['a note', makeEntry({ category: 'note', fields: [roleField('note', '1234')] })],
])('has nothing to check in %s', async (_name, entry) => {
  expect(await analyse([entry], NOW)).toEqual({ hasChecked: false, findings: [] });
});

it.each([
  ['a good PIN', pinEntry('Bike', '4821')],
  ['a valid passport', passport('Passport', '2035-01-01')],
  ['unused codes', codesEntry('Mail', { remaining: 5, total: 5 })],
])('checks %s and finds nothing', async (_name, entry) => {
  expect(await analyse([entry], NOW)).toEqual({ hasChecked: true, findings: [] });
});

it('does not read an entry again when another has been saved', async () => {
  const { entry, readFields } = watchedEntry();
  await analyse([entry], NOW);
  readFields.mockClear();

  await analyse([login('Mail', 'kwzq'), entry], NOW);

  expect(readFields).not.toHaveBeenCalled();
});

it('reads no further once it is aborted', async () => {
  const { entry, readFields } = watchedEntry();
  const run = new AbortController();

  const analysis = analyse([login('Mail', 'kwzq'), entry], NOW, run.signal);
  run.abort();

  expect(await analysis).toBeNull();
  expect(readFields).not.toHaveBeenCalled();
});

it('counts a password with several problems once', async () => {
  const entries = [login('A', 'kwzq', LONG_AGO), login('B', 'kwzq'), pinEntry('C', '1234')];

  expect(countFields(await findingsIn(entries))).toEqual({ passwords: 2, pins: 1, runningOut: 0 });
});
