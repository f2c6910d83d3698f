import { screen } from '@testing-library/react-native';

import { openLargeType } from './entrySteps';
import { openApp, openEditor, openEntry, stayAway } from '../app';
import { makeEntry, makeField, roleField } from '../entries';
import { hold, tap, type } from '../user';

const entryWith = (...fields) => makeEntry({ fields });

describe('an IBAN', () => {
  const LABEL = 'IBAN or account number';
  const MISTYPED = 'GB29NWBK60161331926891';
  const HINT = /check digits don’t match/;

  it("shows in fours, in a field of the user's own too", async () => {
    await openEntry(entryWith(makeField({ value: 'GB29NWBK60161331926819', hidden: false })));

    expect(screen.getByText('GB29 NWBK 6016 1331 9268 19')).toBeVisible();
  });

  it('gets its hint while it is typed under the mask', async () => {
    await openEditor(entryWith(roleField('accountNumber', '')));

    await type(LABEL, MISTYPED);

    expect(screen.getByText(HINT)).toBeVisible();
  });

  it('loses that hint when the user leaves the app', async () => {
    const phone = await openEditor(entryWith(roleField('accountNumber', '')));
    await type(LABEL, MISTYPED);

    await stayAway(phone);

    expect(screen.getByLabelText(LABEL)).toBeVisible();
    expect(screen.queryByText(HINT)).toBeNull();
  });

  it('gives no hint while it stays hidden', async () => {
    await openEditor(entryWith(roleField('accountNumber', MISTYPED)));

    expect(screen.queryByText(HINT, { includeHiddenElements: true })).toBeNull();
  });

  it('is saved in spite of the hint', async () => {
    const phone = await openEditor(entryWith(roleField('accountNumber', '')));
    await type(LABEL, MISTYPED);

    await tap('Save');
    await tap(`Copy ${LABEL}`);

    expect(phone.clipboard.text()).toBe(MISTYPED);
  });
});

describe('a seed phrase', () => {
  const wallet = entryWith(roleField('seedPhrase', '1. legal\n2. winer\n3. thank'));

  it('is revealed as numbered words', async () => {
    await openEntry(wallet);

    await tap('Show Seed phrase');

    expect(screen.getByLabelText('Word 3: thank')).toBeVisible();
  });

  it('says which word is outside the list', async () => {
    await openEntry(wallet);

    await tap('Show Seed phrase');

    expect(screen.getByText(/word list: no\.\s2\./)).toBeVisible();
  });

  it('shows one word at a time in large type', async () => {
    await openEntry(wallet);
    await openLargeType('Seed phrase');

    await tap('Word 3');

    const cells = screen.getAllByRole('button', { name: /^Word/ });
    expect(cells.map((cell) => cell.props.accessibilityLabel)).toEqual([
      'Word 1',
      'Word 2',
      'Word 3: thank',
    ]);
  });
});

describe('a network', () => {
  it.each([
    ['wifiSecurity', 'WEP'],
    ['wifiHidden', 'Yes'],
  ] as const)('takes its %s with a tap', async (role, choice) => {
    await openEditor(entryWith(roleField('wifiName', 'Attic'), roleField(role, '')));

    await tap(choice);
    await tap('Save');

    await screen.findByRole('button', { name: 'Show QR code' });
    expect(screen.getByText(choice)).toBeVisible();
  });

  it('says when its code has no password', async () => {
    await openEntry(entryWith(roleField('wifiName', 'Attic')));

    await tap('Show QR code');

    expect(screen.getByText(/has no password/)).toBeVisible();
  });
});

describe('recovery codes', () => {
  const mail = entryWith(
    roleField('recoveryCodes', '004256\n905133\n612088', { usedCodes: ['004256'] }),
  );

  it.each([
    ['Two groups each', '4410 2873 9051 6624 0387 1195 7762 3048 5529 8106', '5 of 5 left'],
    ['Leave line 1 out', 'user: jsmith84\nk3vq8mzt\n7d2cx9fa', '2 of 2 left'],
  ])('are settled by "%s"', async (choice, text, tally) => {
    await openEditor(entryWith(roleField('recoveryCodes', text)));
    await tap('Show Recovery codes');

    await tap(choice);
    await tap('Save');

    expect(await screen.findByText(tally)).toBeVisible();
  });

  it('put only the next code in large type', async () => {
    await openEntry(mail);
    await openLargeType('Recovery codes');

    await tap('Show all');

    const cells = screen.getAllByRole('button', { name: /^Position/ });
    expect(cells.map((cell) => cell.props.accessibilityLabel.at(-1)).join('')).toBe('905133');
  });

  it("give the next code from the row's sheet", async () => {
    const phone = await openApp({ entries: [mail] });
    await hold(mail.title);

    await tap('Copy next code');

    expect(phone.clipboard.text()).toBe('905133');
  });

  it("count a code from the row's sheet as used", async () => {
    await openApp({ entries: [mail] });
    await hold(mail.title);

    await tap('Copy next code');
    await tap(mail.title);

    expect(screen.getByText('1 of 3 left')).toBeVisible();
  });
});
