import { combineTwins, keepCopy } from './settleConflict';
import { linkedPair, syncInTurn, whileOffline } from '../../test/devices';
import { editInEditor, entryIn, linesOf } from '../../test/editing';
import { makeEntry, makeField, roleField } from '../../test/entries';
import { titlesOf } from '../../test/stores';
import { differencesOf } from '../vault/merge/combine';
import { findTwins } from '../vault/merge/twins';

const [pin, expiry] = [roleField('pin', '1111'), roleField('expiry', '2027-01')];
const card = makeEntry({ title: 'Visa', category: 'card', fields: [pin, expiry] });

/** A new PIN on one device, and a new expiry on the other. */
async function inConflict() {
  const { phone, tablet } = await linkedPair([card]);
  await whileOffline([phone, tablet], async () => {
    await editInEditor(phone, card.id, { pin: '2222' });
    tablet.phone.clock.advance(1000);
    await editInEditor(tablet, card.id, { expiry: '08/31' });
  });
  await syncInTurn(phone, tablet, phone);
  return {
    phone,
    tablet,
    twins: findTwins(phone.vault.getState().entries, entryIn(phone, card.id)),
  };
}

function suggestedFromCopy(twins) {
  const fromCopy = differencesOf(twins).filter(({ suggested }) => suggested === 'copy');
  return new Set(fromCopy.map(({ key }) => key));
}

it('finds the same twins from the copy', async () => {
  const { phone, twins } = await inConflict();

  expect(findTwins(phone.vault.getState().entries, twins.copy)).toEqual(twins);
});

it('combines the later change of each field into one entry, on both devices', async () => {
  const { phone, tablet, twins } = await inConflict();

  await combineTwins(phone, twins, suggestedFromCopy(twins));
  await syncInTurn(phone, tablet);

  expect(linesOf(tablet)).toEqual(['Visa: 2222, 2031-08']);
});

it('combines nothing when a twin has changed since it was shown', async () => {
  const { phone, twins } = await inConflict();
  await editInEditor(phone, twins.copy.id, { pin: '3333' });

  expect(await combineTwins(phone, twins, new Set())).toBe(false);
  expect(linesOf(phone)).toHaveLength(2);
});

it('drops the suffix when both are kept', async () => {
  const { phone, twins } = await inConflict();

  await keepCopy(phone, twins.copy, twins.original);

  expect(titlesOf(phone)).toEqual(['Visa', 'Visa']);
});

describe('the differences', () => {
  const differencesTo = (fields) =>
    differencesOf({ original: card, copy: { ...card, title: 'Visa (conflict)', fields } });

  it('suggest keeping a field that only one twin has', () => {
    expect(differencesTo([pin, makeField()])).toMatchObject([
      { suggested: 'original' },
      { suggested: 'copy' },
    ]);
  });

  it('mask both values when either twin hides the field', () => {
    expect(differencesTo([{ ...pin, value: '2222', hidden: false }, expiry])).toMatchObject([
      { fields: { original: { hidden: true }, copy: { hidden: true } } },
    ]);
  });
});
