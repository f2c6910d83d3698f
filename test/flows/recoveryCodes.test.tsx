import { screen } from '@testing-library/react-native';

import { openApp, openEntry } from '../app';
import { makeEntry, roleField } from '../entries';
import { tap } from '../user';

const BLOCK = '1. 1111 2222\n2. 3333 4444\n3. 5555 6666\n4. 7777 8888';

function openCodes(usedCodes = ['1111 2222']) {
  const fields = [roleField('recoveryCodes', BLOCK, { usedCodes })];
  return openEntry(makeEntry({ category: 'recoveryCodes', fields }));
}

describe('a pasted block', () => {
  async function pasteBlock() {
    const phone = await openApp();
    await tap('Add entry');
    await tap('Recovery Codes');
    phone.clipboard.copyInAnotherApp(BLOCK);
    await tap('Paste');
  }

  it('shows how it was split', async () => {
    await pasteBlock();

    expect(screen.getByText('Read as 4 codes')).toBeVisible();
    expect(screen.getByText('5555 6666')).toBeVisible();
  });

  it('stays as it was pasted', async () => {
    await pasteBlock();

    expect(screen.getByLabelText('Recovery codes').props.value).toBe(BLOCK);
  });
});

it('copies the first code that is not used', async () => {
  const phone = await openCodes();

  await tap('Copy next code');

  expect(phone.clipboard.text()).toBe('3333 4444');
});

it('counts a copied code as used', async () => {
  await openCodes();

  await tap('Copy next code');

  expect(screen.getByText('2 of 4 left')).toBeVisible();
});

it('gives an unticked code back', async () => {
  await openCodes();
  await tap('Show Recovery codes');

  await tap('1111 2222', 'checkbox');

  expect(screen.getByText('4 of 4 left')).toBeVisible();
});

it('warns at two left', async () => {
  await openCodes(['1111 2222', '3333 4444']);

  expect(screen.getByText(/running out of codes/)).toBeVisible();
});

it('uses up one code for two quick taps', async () => {
  await openCodes();

  await tap('Copy next code');
  await tap('Copy next code');

  expect(screen.getByText('2 of 4 left')).toBeVisible();
});

it('also reveals the text that it did not read as codes', async () => {
  const fields = [roleField('recoveryCodes', 'Ask for Marta\n1111 2222\n3333 4444')];
  await openEntry(makeEntry({ category: 'recoveryCodes', fields }));

  await tap('Show Recovery codes');

  expect(screen.getByText(/Ask for Marta/)).toBeVisible();
});
