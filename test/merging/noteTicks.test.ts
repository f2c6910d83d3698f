import { mergeBackup } from '../../src/actions/importBackup';
import { boxesOf, withBoxSet } from '../../src/vault/notes/checkboxes';
import { exportedContents } from '../backups';
import { linkedPair, syncInTurn, whileOffline } from '../devices';
import { editInEditor, entryIn, linesOf, typeInEditor } from '../editing';
import { makeEntry, roleField } from '../entries';
import { keptCiphertexts } from '../history';
import { openVault } from '../stores';

const note = roleField('note', '- [ ] Car\n- [ ] Milk');
const away = makeEntry({ title: 'Away', category: 'note', fields: [note] });

function tickLine(app, line: number, isTicked = true) {
  const [shown] = entryIn(app, away.id).fields;
  const { key } = boxesOf(shown).find(({ lineIndex }) => lineIndex === line);
  return app.vault.mark(away.id, (stored) => withBoxSet(stored, note.id, key, isTicked));
}

describe.each([
  ['the reader', (app) => tickLine(app, 0)],
  ['the editor', (app) => editInEditor(app, away.id, { note: '- [x] Car\n- [ ] Milk' })],
])('a tick made in %s', (_, tickCar) => {
  it('is stored, with the revision and times left alone', async () => {
    const app = await openVault({ entries: [away] });
    app.phone.clock.advance(1000);

    await tickCar(app);

    const fields = [{ ...note, value: '- [x] Car\n- [ ] Milk' }];
    expect(entryIn(app, away.id)).toEqual({ ...away, fields });
  });

  it('keeps no earlier version on either device', async () => {
    const { phone, tablet } = await linkedPair([away]);

    await tickCar(phone);
    await syncInTurn(phone, tablet);

    expect(linesOf(tablet)).toEqual(['Away: - [x] Car\n- [ ] Milk']);
    expect(await keptCiphertexts(phone.phone)).toEqual([]);
    expect(await keptCiphertexts(tablet.phone)).toEqual([]);
  });
});

describe.each(['first', 'second'])('a change of ticks that syncs %s', (turn) => {
  async function meet(changeTicks, onOther) {
    const { phone, tablet } = await linkedPair([away]);
    await tickLine(phone, 0);
    await syncInTurn(phone, tablet);
    const [ticking, other] = turn === 'first' ? [phone, tablet] : [tablet, phone];
    await whileOffline([phone, tablet], async () => {
      await onOther(other);
      ticking.phone.clock.advance(1000);
      await changeTicks(ticking);
    });
    await syncInTurn(phone, tablet, phone);
    expect(linesOf(tablet)).toEqual(linesOf(phone));
    return linesOf(phone);
  }
  const tickMilk = (app) => tickLine(app, 1);
  const typing = (text) => (app) => editInEditor(app, away.id, { note: text });

  it('joins an edit of the text, on the right line', async () => {
    expect(await meet(tickMilk, typing('- [x] Car\n- [ ] Cat\n- [ ] Milk'))).toEqual([
      'Away: - [x] Car\n- [ ] Cat\n- [x] Milk',
    ]);
  });

  it('gives way to an edit of its line', async () => {
    expect(await meet(tickMilk, typing('- [x] Car\n- [ ] Post'))).toEqual([
      'Away: - [x] Car\n- [ ] Post',
    ]);
  });

  it('holds an untick beside another tick', async () => {
    expect(await meet((app) => tickLine(app, 0, false), tickMilk)).toEqual([
      'Away: - [ ] Car\n- [x] Milk',
    ]);
  });

  it('does not bring back a deleted note', async () => {
    expect(await meet(tickMilk, (app) => app.vault.remove(away.id))).toEqual([]);
  });
});

it('keeps a tick that arrives while the note is in the editor, and makes no copy', async () => {
  const { phone, tablet } = await linkedPair([away]);
  typeInEditor(phone, away.id, { note: 'First\n- [ ] Car\n- [ ] Milk' });
  await tickLine(tablet, 1);
  await syncInTurn(tablet, phone);

  await phone.editor.save();

  expect(linesOf(phone)).toEqual(['Away: First\n- [ ] Car\n- [x] Milk']);
});

it('saves an untick that was typed along with an edit', async () => {
  const app = await openVault({ entries: [away] });
  await tickLine(app, 0);

  await editInEditor(app, away.id, { note: '- [ ] Car' });

  expect(linesOf(app)).toEqual(['Away: - [ ] Car']);
});

it('takes the ticks of a backup that differs in nothing else', async () => {
  const [app, other] = [await openVault({ entries: [away] }), await openVault({ entries: [away] })];
  await tickLine(app, 0);
  await tickLine(other, 1);

  await mergeBackup(app, await exportedContents(other));

  expect(linesOf(app)).toEqual(['Away: - [x] Car\n- [x] Milk']);
});
