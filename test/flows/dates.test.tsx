import { act, screen } from '@testing-library/react-native';

import { launchAndUnlock, openEditor, openEntry, stayAway } from '../app';
import { makeEntry, makeField, roleField } from '../entries';
import { tap, tapInTurn, type } from '../user';

function editDate(value, { languages = ['en-GB'], role = 'expiry' } = {}) {
  const fields = [roleField(role, value, { label: 'Date' })];
  return openEditor(makeEntry({ category: 'idDocument', fields }), { languages });
}

it.each([
  ['en-GB', 'DD/MM/YYYY', '04/03/2069'],
  ['en-US', 'MM/DD/YYYY', '03/04/2069'],
  ['en-DE', 'DD.MM.YYYY', '04.03.2069'],
])('opens a stored date in %s as %s', async (tag, pattern, text) => {
  await editDate('2069-03-04', { languages: [tag] });

  expect(screen.getByPlaceholderText(pattern)).toHaveDisplayValue(text);
});

it('keeps the pattern in sight while a date is unfinished', async () => {
  await editDate('');

  await type('Date', '04/');

  expect(screen.getByText('DD/MM/YYYY')).toBeOnTheScreen();
});

it('echoes a date in words, and leaves the text as it was typed', async () => {
  await editDate('', { role: 'birthDate' });

  await type('Date', '4.3.85');

  expect(screen.getByText('4 March 1985')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('4.3.85')).toBeOnTheScreen();
});

it.each([
  ['en-GB', '4 March 2029'],
  ['en-US', 'April 3, 2029'],
])('saves 04/03/2029 in %s as %s', async (tag, words) => {
  await editDate('', { languages: [tag] });

  await type('Date', '04/03/2029');
  await tap('Save');

  await screen.findByRole('button', { name: 'Edit' });
  expect(screen.getByText(words)).toBeOnTheScreen();
});

it("marks a document as expired from its expiry's month alone", async () => {
  await editDate('');

  await type('Date', '08/21');
  await tap('Save');

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

it('asks for the century where it cannot tell', async () => {
  await editDate('', { languages: ['en-CA'] });

  await type('Date', '04/03/29');
  await tap('Save');

  expect(screen.getByText(/all four digits/)).toBeOnTheScreen();
});

it('keeps the day of a draft that was set aside in another region', async () => {
  const languages = ['en-GB'];
  const phone = await editDate('', { languages });
  await type('Date', '04/03/2029');
  await stayAway(phone);

  languages[0] = 'en-US';
  await launchAndUnlock(phone);

  expect(await screen.findByDisplayValue('03/04/2029')).toBeOnTheScreen();
  expect(screen.getByText('March 4, 2029')).toBeOnTheScreen();
});

it('takes a day from the calendar', async () => {
  const phone = await editDate('');

  await tap('Pick Date');
  act(() => phone.datePicker.turnTo('2031-08-02'));
  await tap('Use this date');

  expect(screen.getByDisplayValue('02/08/2031')).toBeOnTheScreen();
});

it('changes nothing when the calendar is closed', async () => {
  const phone = await editDate('2069-08');

  await tap('Pick Date');
  act(() => phone.datePicker.turnTo('2031-08-02'));
  await tap('Close');

  expect(screen.getByDisplayValue('08/69')).toBeOnTheScreen();
});

it("reads text in the region's order when its field becomes a date", async () => {
  const field = makeField({ label: 'Renewal', value: '04/03/2028', hidden: false });
  await openEditor(makeEntry({ fields: [field] }), { languages: ['en-GB'] });

  await tapInTurn('Options for Renewal', 'Rename or change type', 'Date', 'Done');

  expect(screen.getByText('4 March 2028')).toBeOnTheScreen();
});

it('names a saved month in words, since 03/12 could be a day', async () => {
  await openEntry(makeEntry({ fields: [roleField('expiry', '2012-03')] }));

  expect(screen.getByText('March 2012')).toBeOnTheScreen();
});
