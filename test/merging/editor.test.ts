import { linkedPair, syncInTurn } from '../devices';
import { entryIn, linesOf } from '../editing';
import { makeEntry, roleField } from '../entries';

const [username, password] = [roleField('username', 'anna'), roleField('password', 'old')];
const mail = makeEntry({ title: 'Mail', category: 'password', fields: [username, password] });

/** The phone has the editor open while the tablet's change arrives, and then saves. */
async function saveAfterSync(inEditor, changeOnTablet) {
  const { phone, tablet } = await linkedPair([mail]);
  phone.editor.startEditing(mail);
  inEditor(phone.editor);
  await changeOnTablet(tablet);
  await syncInTurn(tablet, phone);
  const outcome = await phone.editor.save();
  await syncInTurn(phone, tablet);
  return { phone, tablet, outcome };
}

const typing = (field, value) => (editor) => editor.changeField(field.id, { value });
const removing = (field) => (editor) => editor.removeField(field.id);
const saving =
  (inEditor) =>
  ({ editor }) => {
    editor.startEditing(mail);
    inEditor(editor);
    return editor.save();
  };
const newPassword = saving(typing(password, 'new'));

it('keeps the password that sync brought when the username is saved', async () => {
  const { tablet } = await saveAfterSync(typing(username, 'berta'), newPassword);

  expect(linesOf(tablet)).toEqual(['Mail: berta, new']);
});

it('hides a field without putting its old value back', async () => {
  const hiding = (editor) => editor.changeField(username.id, { hidden: true });

  const { phone } = await saveAfterSync(hiding, saving(typing(username, 'berta')));

  expect(phone.vault.getState().entries).toMatchObject([
    { fields: [{ value: 'berta', hidden: true }, { value: 'old' }] },
  ]);
});

it('makes a copy when both changed one field', async () => {
  const { outcome, tablet } = await saveAfterSync(typing(password, 'mine'), newPassword);

  expect(outcome).toBe('conflict');
  expect(linesOf(tablet)).toEqual(['Mail (conflict): anna, new', 'Mail: anna, mine']);
});

it('makes no copy when both typed the same', async () => {
  const { phone } = await saveAfterSync(typing(password, 'new'), newPassword);

  expect(linesOf(phone)).toEqual(['Mail: anna, new']);
});

it('makes a copy when the user removes a field that has a new value', async () => {
  const { phone } = await saveAfterSync(removing(password), newPassword);

  expect(linesOf(phone)).toEqual(['Mail (conflict): anna, new', 'Mail: anna']);
});

it('leaves out a field that was removed elsewhere', async () => {
  const { phone } = await saveAfterSync(typing(username, 'berta'), saving(removing(password)));

  expect(linesOf(phone)).toEqual(['Mail: berta']);
});

it('brings that field back when the user typed in it', async () => {
  const { phone } = await saveAfterSync(typing(password, 'mine'), saving(removing(password)));

  expect(linesOf(phone)).toEqual(['Mail: anna, mine']);
});

it('keeps a field that was added elsewhere, and the order given there', async () => {
  function addAndMove(editor) {
    editor.addCustomField({ label: 'Hint', kind: 'text', hidden: false, value: 'blue' });
    editor.moveField(password.id, -1);
  }

  const { phone } = await saveAfterSync(typing(username, 'berta'), saving(addAndMove));

  expect(linesOf(phone)).toEqual(['Mail: old, berta, blue']);
});

it('keeps the order that the user gave', async () => {
  const { phone } = await saveAfterSync((editor) => editor.moveField(password.id, -1), newPassword);

  expect(linesOf(phone)).toEqual(['Mail: new, anna']);
});

it('shows what was saved to an entry that was just deleted elsewhere', async () => {
  async function editAndDelete(tablet) {
    await newPassword(tablet);
    await tablet.vault.remove(mail.id);
  }

  const { phone, tablet } = await saveAfterSync(typing(username, 'berta'), editAndDelete);

  expect(entryIn(phone, mail.id).fields[0].value).toBe('berta');
  expect(linesOf(tablet)).toEqual(['Mail: berta, old']);
});
