import { codesOf } from '../../src/vault/values/codeSplits';
import { exportedContents } from '../backups';
import { linkedPair, syncInTurn } from '../devices';
import { editInEditor, entryIn } from '../editing';
import { makeEntry, roleField } from '../entries';

const field = roleField('recoveryCodes', 'user: jsmith84\n4410 2873 9051 6624');
const mail = makeEntry({ category: 'recoveryCodes', fields: [field] });
const CODES = ['4410 2873', '9051 6624'];

async function settledOnPhone() {
  const pair = await linkedPair([mail]);
  const { editor } = pair.phone;
  editor.startEditing(entryIn(pair.phone, mail.id));
  editor.changeField(field.id, { codeSplit: 'twoGroups', leftOutLines: 'user: jsmith84' });
  await editor.save();
  return pair;
}

it('splits the codes the same way on a linked device', async () => {
  const { phone, tablet } = await settledOnPhone();

  await syncInTurn(phone, tablet);

  expect(codesOf(entryIn(tablet, mail.id).fields[0])).toEqual(CODES);
});

it('keeps the split in a backup', async () => {
  const { phone } = await settledOnPhone();

  const { entries } = await exportedContents(phone);

  expect(codesOf(entries[0].fields[0])).toEqual(CODES);
});

it('keeps nothing of a left-out line once it is deleted', async () => {
  const { phone } = await settledOnPhone();

  await editInEditor(phone, mail.id, { recoveryCodes: '4410 2873' });

  expect(JSON.stringify(entryIn(phone, mail.id))).not.toContain('jsmith84');
});
