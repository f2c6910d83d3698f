import { fieldLabelled, read, templateOf } from '../../../test/importing';

const CAMPUS = '0102030405060708090A0B0C0D0E0F10';

function entry(strings, uuid = '') {
  const pairs = Object.entries(strings).map(
    ([key, value]) => `<String><Key>${key}</Key><Value>${value}</Value></String>`,
  );
  return `<Entry><UUID>${Buffer.from(uuid, 'hex').toString('base64')}</UUID>${pairs.join('')}</Entry>`;
}

/** Reads an entry with these strings, which stands before the one that it may refer to. */
async function readBesideCampus(strings) {
  const campus = entry({ Title: 'Campus', UserName: 'iprado', Password: 'kelp-58' }, CAMPUS);
  const group = `<Group>${entry({ Title: 'Mail', ...strings })}${campus}</Group>`;
  const { entries, skipped } = await read(`<KeePassFile><Root>${group}</Root></KeePassFile>`);
  return { mail: entries[0], skipped };
}

it.each([`{REF:P@I:${CAMPUS}}`, '{ref:p@t:campus}'])(
  'puts the password in place of %s',
  async (Password) => {
    const { mail } = await readBesideCampus({ Password });
    expect(templateOf(mail).password).toBe('kelp-58');
  },
);

it('hides a visible field that takes in a password', async () => {
  const { mail } = await readBesideCampus({ UserName: `{REF:P@I:${CAMPUS}}` });
  expect(fieldLabelled(mail, 'Username')).toMatchObject({ value: 'kelp-58', hidden: true });
});

it('puts no password in a title', async () => {
  const { mail } = await readBesideCampus({ Title: `{REF:P@I:${CAMPUS}}` });
  expect(mail.title).not.toContain('kelp');
});

it.each(['{REF:P@T:Nothing}', '{REF:P@T:Mail}'])(
  'keeps and lists %s, which leads nowhere',
  async (Password) => {
    const { mail, skipped } = await readBesideCampus({ Password });
    expect([templateOf(mail).password, skipped[0].reason]).toEqual([Password, 'reference']);
  },
);
