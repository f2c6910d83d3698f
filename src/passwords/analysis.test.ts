import { analyse, countByWorstProblem, sortFindings } from './analysis';
import { makeEntry, roleField } from '../../test/entries';

const NOW = new Date('2027-01-07T12:00:00.000Z');
const STRONG = 'v7#Kq2!mZx9$Lp4&';
const NOTHING = { checked: 0, weak: [], reused: [], old: [] };

function login(title, value, field = {}) {
  return makeEntry({
    title,
    category: 'password',
    fields: [roleField('password', value, { valueChangedAt: NOW.toISOString(), ...field })],
  });
}

const titles = (findings) => findings.map((finding) => finding.title);

it('finds nothing wrong with a strong, fresh, unique password', () => {
  expect(analyse([login('Bank', STRONG)], NOW)).toEqual({ ...NOTHING, checked: 1 });
});

it('lists short and common passwords as weak, but not fair ones', () => {
  const entries = [
    login('Short', 'kwzq'),
    login('Common', 'Password123'),
    login('Fair', 'kwzqhtpvmxr'),
  ];
  expect(titles(analyse(entries, NOW).weak)).toEqual(['Short', 'Common']);
});

it('says where a finding is', () => {
  const entry = login('Router', 'kwzq');
  expect(analyse([entry], NOW).weak).toEqual([
    {
      entryId: entry.id,
      fieldId: entry.fields[0].id,
      title: 'Router',
      label: 'Password',
      category: 'password',
      bits: 4 * Math.log2(26),
      isCommon: false,
      valueChangedAt: NOW.toISOString(),
    },
  ]);
});

it('puts no value in its result', () => {
  const longAgo = { valueChangedAt: '2020-01-01T00:00:00.000Z' };
  const analysis = analyse([login('A', 'kwzq', longAgo), login('B', 'kwzq')], NOW);
  expect(JSON.stringify(analysis)).not.toContain('kwzq');
});

it.each([
  ['a PIN', login('Phone', '1234', { kind: 'pin' })],
  ['an empty password', login('Guest', '')],
  ['a deleted entry', { ...login('Gone', 'kwzq'), deleted: true }],
])('passes over %s', (_name, entry) => {
  expect(analyse([entry], NOW)).toEqual(NOTHING);
});

it('groups the fields that share a value', () => {
  const entries = [
    login('A', 'one'),
    login('B', 'two'),
    login('C', 'one'),
    login('D', 'two'),
    login('E', 'one'),
    login('F', 'three'),
  ];
  expect(analyse(entries, NOW).reused).toMatchObject([
    { title: 'A', group: 1, sharedBy: 3 },
    { title: 'C', group: 1, sharedBy: 3 },
    { title: 'E', group: 1, sharedBy: 3 },
    { title: 'B', group: 2, sharedBy: 2 },
    { title: 'D', group: 2, sharedBy: 2 },
  ]);
});

it('finds a value reused within one entry', () => {
  const fields = [STRONG, STRONG].map((value) => roleField('password', value));
  expect(analyse([makeEntry({ fields })], NOW).reused).toHaveLength(2);
});

it('takes only identical values as reused', () => {
  expect(
    analyse([login('A', 'kwzq'), login('B', 'Kwzq'), login('C', 'kwzq ')], NOW).reused,
  ).toEqual([]);
});

it('calls a password old only after 365 days', () => {
  const entries = [
    login('Exactly', 'a', { valueChangedAt: '2026-01-07T12:00:00.000Z' }),
    login('Over', 'b', { valueChangedAt: '2026-01-07T11:59:59.999Z' }),
  ];
  expect(titles(analyse(entries, NOW).old)).toEqual(['Over']);
});

describe('sorting', () => {
  const { weak } = analyse(
    [
      login('Safe 10', 'kwzq', { valueChangedAt: '2025-01-01T00:00:00.000Z' }),
      login('école', 'kwzqht', { valueChangedAt: '2024-01-01T00:00:00.000Z' }),
      login('Safe 2', 'Password123', { valueChangedAt: '2026-01-01T00:00:00.000Z' }),
    ],
    NOW,
  );

  it('orders titles as people do', () => {
    expect(titles(sortFindings(weak, 'title'))).toEqual(['école', 'Safe 2', 'Safe 10']);
  });

  it('puts common passwords first, then the fewest bits', () => {
    expect(titles(sortFindings(weak, 'weakest'))).toEqual(['Safe 2', 'Safe 10', 'école']);
  });

  it('puts the longest unchanged first', () => {
    expect(titles(sortFindings(weak, 'oldest'))).toEqual(['école', 'Safe 10', 'Safe 2']);
  });

  it('leaves the given list as it was', () => {
    sortFindings(weak, 'title');
    expect(titles(weak)).toEqual(['Safe 10', 'école', 'Safe 2']);
  });
});

it('counts a field with several problems once, under the worst', () => {
  const longAgo = { valueChangedAt: '2020-01-01T00:00:00.000Z' };
  const entries = [login('A', 'kwzq', longAgo), login('B', 'kwzq'), login('C', STRONG)];

  const counts = countByWorstProblem(analyse(entries, NOW));

  expect(counts).toEqual({ weak: 2, reused: 0, old: 0, none: 1 });
});
