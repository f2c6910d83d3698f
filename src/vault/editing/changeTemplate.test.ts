import { makeEntry, makeField, roleField } from '../../../test/entries';
import { openVault } from '../../../test/stores';
import { TEMPLATE_NAMES, TEMPLATES } from '../model/templates';

const fieldsOf = (app) => app.editor.getState().draft.fields;
const labelsOf = (app) => fieldsOf(app).map(({ label }) => label);
const fieldOf = (app, role) => fieldsOf(app).find((field) => field.role === role);

async function start(template, values = {}) {
  const app = await openVault();
  app.editor.startNew(template);
  for (const [role, value] of Object.entries(values))
    app.editor.changeField(fieldOf(app, role).id, { value });
  return app;
}

async function savedAs(template, entry) {
  const app = await openVault({ entries: [entry] });
  app.editor.startEditing(entry);
  app.editor.setTemplate(template);
  await app.editor.save();
  return app.vault.getState().entries[0];
}

it.each([
  ['password', 'password', 'wifi', { role: 'wifiPassword', label: 'Wi-Fi password' }],
  ['note', 'note', 'recoveryCodes', { role: 'recoveryCodes', label: 'Recovery codes' }],
  ['pin', 'pin', 'doorCode', { role: 'doorCode', kind: 'text' }],
  ['card', 'cardholder', 'bankAccount', { role: 'fullName', label: 'Account holder' }],
  ['idDocument', 'documentNumber', 'passport', { label: 'Passport number' }],
])('carries a value from %s (%s) to %s', async (from, role, to, expected) => {
  const app = await start(from, { [role]: '4821' });

  app.editor.setTemplate(to);

  expect(fieldsOf(app).filter(({ value }) => value === '4821')).toMatchObject([expected]);
});

it('neither drops nor reveals a value, between any two templates', async () => {
  const app = await openVault();
  const filled = () =>
    fieldsOf(app)
      .filter(({ value }) => value)
      .map(({ value, hidden }) => `${value} ${hidden}`)
      .sort();

  for (const [from, to] of TEMPLATE_NAMES.flatMap((a) => TEMPLATE_NAMES.map((b) => [a, b]))) {
    app.editor.startNew(from);
    app.editor.addTemplateFields(TEMPLATES[from].further ?? []);
    for (const { id } of fieldsOf(app)) app.editor.changeField(id, { value: id });
    const before = filled();

    app.editor.setTemplate(to);

    expect(filled()).toEqual(before);
  }
});

it('drops only empty template fields', async () => {
  const app = await start('card', { cardholder: 'Anna' });
  app.editor.addCustomField({ label: 'Branch', kind: 'text', hidden: false });

  app.editor.setTemplate('wifi');

  expect(labelsOf(app)).toEqual(['Network name', 'Wi-Fi password', 'Cardholder', 'Branch']);
});

it('keeps an empty field with a label of its own', async () => {
  const app = await start('pin');
  app.editor.changeField(fieldOf(app, 'pin').id, { label: 'SIM PUK' });

  app.editor.setTemplate('note');

  expect(labelsOf(app)).toEqual(['Note', 'SIM PUK']);
});

it('leaves letters off the number pad', async () => {
  const app = await start('doorCode', { doorCode: 'A12#' });

  app.editor.setTemplate('pin');

  expect(fieldOf(app, 'pin')).toMatchObject({ value: 'A12#', kind: 'text' });
});

it('does not take a side note for recovery codes', async () => {
  const entry = makeEntry({ category: 'password', fields: [roleField('note', 'Ask Tom')] });

  const { fields } = await savedAs('recoveryCodes', entry);

  expect(fields.find(({ value }) => value === 'Ask Tom').role).toBe('note');
});

it('gives a hand-made field the role that has its label', async () => {
  const entry = makeEntry({
    category: 'idDocument',
    fields: [makeField({ label: 'surname', value: 'Reed' })],
  });

  const { fields } = await savedAs('passport', entry);

  expect(fields.filter(({ role }) => role === 'surname')).toMatchObject([
    { value: 'Reed', hidden: true },
  ]);
});

it('stores the template of a saved entry', async () => {
  const saved = await savedAs('passport', makeEntry({ category: 'other' }));

  expect(saved).toMatchObject({ category: 'idDocument', template: 'passport' });
});

it('drops a template that an older release left behind', async () => {
  const saved = await savedAs('idDocument', makeEntry({ category: 'card', template: 'passport' }));

  expect(saved.template).toBeUndefined();
});

it('keeps an unknown template while its category stays', async () => {
  const saved = await savedAs(
    'idDocument',
    makeEntry({ category: 'idDocument', template: 'visa' }),
  );

  expect(saved.template).toBe('visa');
});

it('carries a value past a wrong choice on the way', async () => {
  const app = await start('password', { password: 'otter' });
  app.editor.setTemplate('pin');

  app.editor.setTemplate('wifi');

  expect(fieldOf(app, 'wifiPassword').value).toBe('otter');
});

it('prefers a hand-made "IBAN" to a secret that could be anything', async () => {
  const handMade = [roleField('secret', 'otter'), makeField({ label: 'IBAN', value: 'GB29' })];

  const { fields } = await savedAs(
    'bankAccount',
    makeEntry({ category: 'other', fields: handMade }),
  );

  expect(fields.find(({ role }) => role === 'accountNumber').value).toBe('GB29');
});
