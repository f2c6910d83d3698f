import { editInEditor, tick } from '../../test/editing';
import { pinEntry } from '../../test/entries';
import { codesEntry, login, passport, titlesIn } from '../../test/findings';
import { openVault, reopen } from '../../test/stores';
import { splitByDismissal } from '../analysis/dismissals';
import { listRecentDeletions } from '../vault/history/deletions';
import { readSealedSlot } from '../vault/storage/slots';

const DAY = 24 * 60 * 60 * 1000;
const bike = pinEntry('Bike', '123456');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T12:00') }));

/** Looks at the analysis as its tab does, and gives the findings that are not dismissed. */
async function openFindings({ analysis: store }) {
  const stopWatching = store.watch();
  await jest.runAllTimersAsync();
  stopWatching();
  const { analysis, dismissals } = store.getState();
  return splitByDismissal(analysis.findings, dismissals).open;
}

async function withFirstDismissed(...entries) {
  const app = await openVault({ entries });
  const [first] = await openFindings(app);
  await app.analysis.dismiss(first);
  return app;
}

async function storedDismissals({ phone, session }) {
  await jest.runAllTimersAsync();
  return readSealedSlot(phone.database, session.vault().key, 'dismissedFindings');
}

describe('a dismissed finding', () => {
  it('stays dismissed after a restart', async () => {
    const app = await reopen(await withFirstDismissed(bike));

    expect(await openFindings(app)).toEqual([]);
  });

  it('stays dismissed when its entry is renamed', async () => {
    const app = await withFirstDismissed(bike);

    await editInEditor(app, bike.id, { title: 'Tandem' });

    expect(await openFindings(app)).toEqual([]);
  });

  it('returns when its value changes to another that is as bad', async () => {
    const app = await withFirstDismissed(bike);

    await editInEditor(app, bike.id, { pin: '0000' });

    expect(titlesIn(await openFindings(app))).toEqual(['Bike']);
  });

  it('returns once what was to expire has expired', async () => {
    const app = await withFirstDismissed(passport('Passport', '2027-01-20'));

    app.phone.clock.advance(14 * DAY);

    expect(await openFindings(app)).toMatchObject([{ reason: 'expired' }]);
  });

  it('returns when the last code is used', async () => {
    const mail = codesEntry('Mail', { remaining: 1, total: 5 });
    const app = await withFirstDismissed(mail);

    await tick(app, mail.id, '48291050');

    expect(await openFindings(app)).toMatchObject([{ reason: 'noCodes' }]);
  });

  it('leaves the other findings of its field open', async () => {
    const weakAndOld = login('Bank', 'kwzq', { valueChangedAt: '2020-01-01T00:00:00.000Z' });

    const app = await withFirstDismissed(weakAndOld);

    expect(await openFindings(app)).toMatchObject([{ problem: 'old' }]);
  });

  it('is stored with nothing that is made from its value', async () => {
    const [{ id, valueChangedAt }] = bike.fields;

    expect(await storedDismissals(await withFirstDismissed(bike))).toEqual([
      { entryId: bike.id, fieldId: id, valueChangedAt, reason: 'guessable' },
    ]);
  });

  it('does not cover a later use of a card’s PIN elsewhere', async () => {
    const shed = pinEntry('Shed', '4821');
    const app = await withFirstDismissed({ ...pinEntry('Visa', '1234'), category: 'card' }, shed);

    await editInEditor(app, shed.id, { pin: '1234' });

    expect(await openFindings(app)).toContainEqual(
      expect.objectContaining({ reason: 'usedElsewhere' }),
    );
  });

  it('stays dismissed when its entry is deleted and restored', async () => {
    const app = await withFirstDismissed(bike);
    await app.vault.remove(bike.id);
    await app.analysis.prune();
    const [deletion] = await listRecentDeletions(app.session.vault().database);

    await app.history.restore(deletion);

    expect(await openFindings(app)).toEqual([]);
  });

  it('is forgotten at the unlock after its entry was erased', async () => {
    const app = await withFirstDismissed(bike);
    await app.vault.remove(bike.id);
    const [deletion] = await listRecentDeletions(app.session.vault().database);

    await app.history.eraseVersion(deletion);

    expect(await storedDismissals(await reopen(app))).toEqual([]);
  });

  it('is kept when another entry is deleted', async () => {
    const shed = pinEntry('Shed', '4821');
    const app = await withFirstDismissed(bike, shed);

    await app.vault.remove(shed.id);

    expect(await storedDismissals(app)).toHaveLength(1);
  });
});

it('keeps both of two findings that are dismissed at once', async () => {
  const app = await openVault({ entries: [bike, pinEntry('Shed', '0000')] });

  await Promise.all((await openFindings(app)).map(app.analysis.dismiss));

  expect(await openFindings(app)).toEqual([]);
});

it('holds nothing once the vault is locked', async () => {
  const app = await withFirstDismissed(bike);

  app.session.lock('user');

  expect(app.analysis.getState()).toEqual({ analysis: null, dismissals: [] });
});
